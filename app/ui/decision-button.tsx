import type { BodyInput, EndpointKey } from '@vanity/core/api/endpoints';
import type { TextKey } from '@vanity/core/locales/texts';
import { MAX_NOTE_LENGTH } from '@vanity/core/rules/limits';
import { callApi } from '../api/client.ts';
import { useTranslator } from '../state/preferences.ts';
import type { ButtonProps } from './button.tsx';
import { PromptButton } from './prompt.tsx';
import { NoteField } from './text-field.tsx';

type DecisionKey = {
  [Key in EndpointKey]: keyof BodyInput<Key> extends 'reason'
    ? BodyInput<Key> extends undefined
      ? never
      : Key
    : never;
}[EndpointKey];

interface Props extends Pick<ButtonProps, 'kind' | 'grow'> {
  endpoint: DecisionKey;
  id: string;
  titleKey: TextKey;
  message?: string;
}

/** A moderator's action, which asks for the reason that the log records. */
export function DecisionButton({ endpoint, id, titleKey, ...props }: Props) {
  const { translate } = useTranslator();
  return (
    <PromptButton
      {...props}
      title={translate(titleKey)}
      confirmLabel={translate('common.confirm')}
      fields={[
        {
          name: 'reason',
          label: translate('moderation.reason'),
          Input: NoteField,
          maxLength: MAX_NOTE_LENGTH,
        },
      ]}
      send={(attempt, body) => callApi(endpoint, { ...attempt, id, body })}
    />
  );
}
