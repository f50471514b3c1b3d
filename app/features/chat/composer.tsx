import type { Conversation } from '@vanity/core/api/chat';
import { MAX_MESSAGE_LENGTH } from '@vanity/core/rules/limits';
import { parsePrice } from '@vanity/core/rules/money';
import { useSnapshot } from 'valtio';
import { callApi } from '../../api/client.ts';
import { offerPushNotifications } from '../../api/push.ts';
import { chatDrafts, setTypedText } from '../../state/chat-drafts.ts';
import { connection, useIsReadOnly } from '../../state/connection.ts';
import { useTranslator } from '../../state/preferences.ts';
import { IconButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { FEE_PERCENT } from '../../ui/price-breakdown.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { AmountField, TextField } from '../../ui/text-field.tsx';
import { ChannelNotice } from './channel-notice.tsx';

export function Composer({
  conversation: { id, readOnlyReason, acceptsOffers },
  onSend,
}: {
  conversation: Conversation;
  onSend: (text: string) => void;
}) {
  const { translate } = useTranslator();
  const text = useSnapshot(chatDrafts, { sync: true }).typedTexts[id] ?? '';
  const { isChannelDown } = useSnapshot(connection);
  const isUnavailable = useIsReadOnly() || isChannelDown;
  const canSend = !isUnavailable && text.trim() !== '';
  if (readOnlyReason) return <Notice tone="quiet" text={translate(`refusal.${readOnlyReason}`)} />;

  function submitText() {
    if (!canSend) return;
    onSend(text.trim());
    setTypedText(id, '');
  }

  return (
    <>
      <ChannelNotice />
      <Row>
        {acceptsOffers && (
          <PromptButton
            title={translate('chat.offer')}
            message={translate('chat.offerMessage', { percent: FEE_PERCENT })}
            confirmLabel={translate('chat.sendOffer')}
            isDisabled={isUnavailable}
            fields={[
              {
                name: 'offerAmount',
                label: translate('chat.offerAmount'),
                Input: AmountField,
                parse: parsePrice,
              },
            ]}
            send={(attempt, body) =>
              callApi('POST /v1/conversations/:id/messages', { ...attempt, id, body })
            }
            onDone={offerPushNotifications}
          />
        )}
        <Column fills>
          <TextField
            hidesLabel
            label={translate('chat.message')}
            placeholder={translate('chat.message')}
            value={text}
            onChangeText={(typedText) => setTypedText(id, typedText)}
            onSubmitEditing={submitText}
            submitBehavior="submit"
            blurOnSubmit={false}
            enterKeyHint="send"
            maxLength={MAX_MESSAGE_LENGTH}
            trailing={
              <IconButton
                icon="send"
                color="primary"
                label={translate('chat.send')}
                isDisabled={!canSend}
                onPress={submitText}
              />
            }
          />
        </Column>
      </Row>
    </>
  );
}
