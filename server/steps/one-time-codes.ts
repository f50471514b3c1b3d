import { randomInt } from 'node:crypto';
import type { Translator } from '@vanity/core/locales/translator';
import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MS,
  ONE_TIME_CODE_MAX_ATTEMPTS,
} from '@vanity/core/rules/limits';
import { toE164 } from '@vanity/core/rules/phone';
import { RefusalError } from '@vanity/core/rules/refusal';
import { addDuration } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { runIdempotentTransaction, type Idempotency } from '../db/idempotency.ts';
import { consumeRateLimit } from '../db/rate-limits.ts';
import type { Transaction } from '../db/transaction.ts';
import type { CodeSender } from '../ports.ts';
import { createKeyedHash } from '../signing.ts';
import { callOutsideService } from './outside-services.ts';

interface CodeScope {
  purpose: 'sign_in' | 'password_reset' | 'contact' | 'ownership';
  /** An e-mail address or an account phone. */
  recipient: string;
  /** Binds the code to the signed-in account that requested it. */
  userId?: string;
}

interface Redemption extends CodeScope {
  code: string;
  idempotency?: Idempotency | null;
}

function hashScope(context: Context, { purpose, recipient, userId }: CodeScope): string {
  return createKeyedHash(context, 'code-scope', purpose, recipient, userId ?? null);
}

function selectSender(
  { ports, settings }: Context,
  { purpose, recipient }: CodeScope,
): { sender: CodeSender; to: string } {
  if (recipient.includes('@')) return { sender: ports.emailSender, to: recipient };
  if (!ports.smsSender) throw new RefusalError('sms_unavailable');
  const to = toE164(recipient);
  if (!settings.smsCountryCodes.some((countryCode) => to.startsWith(`+${countryCode}`))) {
    throw new RefusalError('phone_country_unsupported', {
      field: purpose === 'ownership' ? 'value' : 'phone',
    });
  }
  return { sender: ports.smsSender, to };
}

/** Sends a new code, which replaces any earlier code of the same scope. */
export async function sendOneTimeCode(
  context: Context,
  scope: CodeScope,
  { translate }: Translator,
): Promise<void> {
  const { sender, to } = selectSender(context, scope);
  await consumeRateLimit(context, 'codePerRecipient', to);
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  const scopeHash = hashScope(context, scope);
  const stored = {
    codeHash: createKeyedHash(context, 'code', scopeHash, code),
    failedAttemptCount: 0,
    expiresAt: addDuration(context.getNow(), ONE_TIME_CODE_LIFETIME_MS),
  };
  await context.db
    .insertInto('oneTimeCodes')
    .values({ scopeHash, ...stored })
    .onConflict((conflict) => conflict.column('scopeHash').doUpdateSet(stored))
    .execute();
  const text = translate(
    scope.purpose === 'ownership' ? 'notification.ownershipCode' : 'notification.code',
    { code },
  );
  await callOutsideService(context, () =>
    sender.sendCode({ to, code, text, subject: translate('notification.codeSubject') }),
  );
}

/** Runs `work` in the transaction that consumes the code, so a refusal leaves the code usable. */
export async function redeemOneTimeCode<Result>(
  context: Context,
  { code, idempotency = null, ...scope }: Redemption,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const scopeHash = hashScope(context, scope);
  const codeHash = createKeyedHash(context, 'code', scopeHash, code);
  const invalidCodeError = new RefusalError('invalid_code', { field: 'code' });
  // A failed attempt is counted outside the transaction, because the refusal would roll it back.
  const stored = await context.db
    .updateTable('oneTimeCodes')
    .set({ failedAttemptCount: sql`failed_attempt_count + (code_hash <> ${codeHash})::int` })
    .where('scopeHash', '=', scopeHash)
    .where('failedAttemptCount', '<', ONE_TIME_CODE_MAX_ATTEMPTS)
    .where('expiresAt', '>', context.getNow())
    .returning('codeHash')
    .executeTakeFirst();
  return runIdempotentTransaction(context, idempotency, async (tx) => {
    if (stored?.codeHash !== codeHash) throw invalidCodeError;
    const { numDeletedRows } = await tx.db
      .deleteFrom('oneTimeCodes')
      .where('scopeHash', '=', scopeHash)
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw invalidCodeError;
    return work(tx);
  });
}
