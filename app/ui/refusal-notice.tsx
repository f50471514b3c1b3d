import type { ActionState } from '../api/use-action.ts';
import { useTranslator } from '../state/preferences.ts';
import { Notice } from './notice.tsx';

export interface RefusalNoticeProps {
  action: ActionState;
  /** The fields that show their own refusals. */
  fields?: readonly string[];
}

export function RefusalNotice({ action: { refusal }, fields = [] }: RefusalNoticeProps) {
  const { describeRefusal } = useTranslator();
  if (!refusal || fields.includes(refusal.field ?? '')) return null;
  return <Notice tone="urgent" icon="alert" text={describeRefusal(refusal)} />;
}
