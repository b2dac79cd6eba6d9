import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface CaughtMail {
  recipients: string[];
  code: string | undefined;
  source: string;
}

export interface MailCatcher {
  url: string;
  mails: CaughtMail[];
  getLatestCode: (email: string) => string;
  close: () => Promise<void>;
}

interface MailCatcherOptions {
  /** The sender is not told that the mail was accepted until this has finished. */
  onMail?: (mail: CaughtMail) => void | Promise<void>;
  onRecipient?: SMTPServerOptions['onRcptTo'];
}

/** Starts an SMTP server on a loopback port that keeps mail instead of delivering it. */
export async function startMailCatcher(options: MailCatcherOptions = {}): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: options.onRecipient,
    async onData(stream, session, callback) {
      const source = await text(stream);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const mail = { recipients, source, code: source.match(/^Subject: (\d{6})/m)?.[1] };
      mails.push(mail);
      await options.onMail?.(mail);
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    getLatestCode(email) {
      const code = mails.findLast(({ recipients }) => recipients.includes(email))?.code;
      if (!code) {
        throw new Error(`No sign-in code was sent to ${email}`);
      }
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
