import { useOpenTab, type SearchParams } from '../navigation/routes.ts';
import { useTranslator } from '../state/preferences.ts';
import { Button } from './button.tsx';

/** The next step of an empty list. */
export function BrowseButton({ params = {} }: { params?: SearchParams }) {
  const { translate } = useTranslator();
  const openTab = useOpenTab();
  return (
    <Button
      kind="primary"
      label={translate('common.browse')}
      onPress={() => openTab({ screen: 'Search', params })}
    />
  );
}
