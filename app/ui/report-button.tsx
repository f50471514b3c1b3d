import { MAX_NOTE_LENGTH } from '@vanity/core/rules/limits';
import { REPORT_REASONS, type ReportReason } from '@vanity/core/rules/moderation';
import { useState } from 'react';
import { callApi } from '../api/client.ts';
import { useTranslator } from '../state/preferences.ts';
import { showToast } from '../state/toast.ts';
import { IconButton } from './button.tsx';
import { ChoiceChips } from './chip.tsx';
import { PromptSheet } from './prompt.tsx';
import { useRequireSignIn } from './require-sign-in.tsx';
import { NoteField } from './text-field.tsx';

export function ReportButton({
  targetType,
  targetId,
}: {
  targetType: 'listing' | 'user';
  targetId: string;
}) {
  const { translate } = useTranslator();
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState<ReportReason>('fake');
  return (
    <>
      <IconButton
        icon="report"
        label={translate('moderation.report')}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      {isOpen && (
        <PromptSheet
          title={translate(`moderation.report_${targetType}`)}
          confirmLabel={translate('moderation.sendReport')}
          fields={[
            {
              name: 'note',
              label: translate('moderation.reportNote'),
              Input: NoteField,
              parse: String,
              maxLength: MAX_NOTE_LENGTH,
            },
          ]}
          send={(attempt, { note }) =>
            callApi('POST /v1/reports', {
              ...attempt,
              body: { targetType, targetId, reason, note },
            })
          }
          onDone={() => showToast(translate('moderation.reportSent'))}
          onClose={() => setIsOpen(false)}
        >
          <ChoiceChips
            showsLabel
            label={translate('moderation.reason')}
            options={REPORT_REASONS}
            selected={reason}
            getLabel={(option) => translate(`moderation.${option}`)}
            onSelect={setReason}
          />
        </PromptSheet>
      )}
    </>
  );
}
