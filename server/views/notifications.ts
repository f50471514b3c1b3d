import type { Notification } from '@vanity/core/api/notifications';
import type { Translator } from '@vanity/core/locales/translator';
import type { Selectable } from 'kysely';
import type { Notifications } from '../db/row-types.ts';

export function toNotification(
  row: Selectable<Notifications>,
  { translate, describeNumber }: Translator,
): Notification {
  const { number, ...details } = row.details;
  return {
    ...row,
    title: translate(`notification.${row.kind}`),
    body: translate(`notification.${row.kind}_body`, {
      ...details,
      number: number && describeNumber(number),
    }),
  };
}
