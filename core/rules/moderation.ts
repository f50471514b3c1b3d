import type { Refusal } from './refusal.ts';

export const REPORT_REASONS = ['fake', 'abusive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MODERATION_ACTIONS = [
  'dismiss_report',
  'hide_listing',
  'restore_listing',
  'suspend_user',
  'restore_user',
  'clear_restriction',
  'void_bid',
  'record_bank_receipt',
  'reject_bank_transfer',
  'complete_order',
  'refund_order',
  'record_refund',
  'start_payout',
  'cancel_payout',
  'record_payout',
  'uphold_proof',
  'reject_proof',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export function checkIsImpartial(
  moderatorId: string,
  involvedUserIds: (string | null)[],
): Refusal | null {
  return involvedUserIds.includes(moderatorId) ? { code: 'own_case' } : null;
}
