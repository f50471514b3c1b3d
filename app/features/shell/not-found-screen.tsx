import { useTranslator } from '../../state/preferences.ts';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';

export function NotFoundScreen() {
  const { translate } = useTranslator();
  return (
    <Screen title={translate('number.appName')}>
      <EmptyState
        icon="search"
        title={translate('common.notFound')}
        message={translate('refusal.not_found')}
      >
        <BrowseButton />
      </EmptyState>
    </Screen>
  );
}
