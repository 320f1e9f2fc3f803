import { type APIRequestContext, expect } from '@playwright/test';

const CODE_PATTERN = /\b\d{4} ?\d{4}\b/;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailbox = ReturnType<typeof createMailbox>;

export function createMailbox(request: APIRequestContext) {
  /** Returns the mails sent to `recipient`, oldest first. */
  async function listMails(recipient: string): Promise<Mail[]> {
    const mails: Mail[] = await (await request.get('/dev/mailbox.json')).json();
    return mails.filter((mail) => mail.to === recipient);
  }

  /** Waits for a mail to `recipient` whose text matches `pattern`, and returns the match in the newest one. */
  async function waitForMatch(recipient: string, pattern: RegExp): Promise<string> {
    async function findMatch() {
      const mails = await listMails(recipient);
      return mails.map((mail) => pattern.exec(mail.text)?.[0]).findLast(Boolean);
    }
    await expect.poll(findMatch, `a mail to ${recipient} that matches ${pattern}`).toBeDefined();
    return (await findMatch()) as string;
  }

  return {
    listMails,
    waitForMatch,
    waitForCode: (recipient: string) => waitForMatch(recipient, CODE_PATTERN),
  };
}
