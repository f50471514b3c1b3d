import type { PushSender } from '@vanity/server/ports';

/** Prints each push. An open app receives its notifications over the live channel regardless. */
export function createDevPushSender(printLine: (line: string) => void): PushSender {
  return {
    async sendMessages(messages) {
      for (const { token, title, body } of messages)
        printLine(`Push to ${token}: ${title}. ${body}`);
      return messages.map(() => ({ status: 'accepted', receiptId: null }));
    },
    findUnregisteredReceipts: async () => [],
  };
}
