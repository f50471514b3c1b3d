import { parseAccountPhone, toE164 } from '@vanity/core/rules/phone';
import { isRefusal } from '@vanity/core/rules/refusal';
import type { CodeSender } from '@vanity/server/ports';
import type { Pool } from 'pg';

export interface DevCodeSender extends CodeSender {
  /** Returns the last code sent to an e-mail address, or to a phone number in any spelling. */
  findLastCode(recipient: string): Promise<string | null>;
}

export function createDevCodeSender(pool: Pool, printLine: (line: string) => void): DevCodeSender {
  return {
    async sendCode({ to, code }) {
      await pool.query(
        'INSERT INTO dev.codes VALUES ($1, $2) ON CONFLICT (recipient) DO UPDATE SET code = $2',
        [to, code],
      );
      printLine(`Code for ${to}: ${code}`);
    },
    async findLastCode(recipient) {
      // An unescaped plus sign in a query string arrives as a space.
      const phone = parseAccountPhone(recipient.replace(/^ /, '+'));
      const to = isRefusal(phone) ? recipient.trim().toLowerCase() : toE164(phone);
      const { rows } = await pool.query<{ code: string }>(
        'SELECT code FROM dev.codes WHERE recipient = $1',
        [to],
      );
      return rows[0]?.code ?? null;
    },
  };
}
