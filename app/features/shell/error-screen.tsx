import type { FallbackProps } from 'react-error-boundary';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { translate } = useTranslator();
  return (
    <Column fills style={{ justifyContent: 'center', padding: SCREEN_PADDING }}>
      <EmptyState
        icon="alert"
        title={translate('common.crashTitle')}
        message={translate('common.crashMessage')}
      >
        <Button kind="primary" label={translate('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Column>
  );
}
