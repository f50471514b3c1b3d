import { useSnapshot } from 'valtio';
import { connection } from '../../state/connection.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Notice } from '../../ui/notice.tsx';

export function ChannelNotice() {
  const { translate } = useTranslator();
  return (
    useSnapshot(connection).isChannelDown && (
      <Notice icon="offline" text={translate('chat.unavailable')} />
    )
  );
}
