import { createTransport } from 'nodemailer';

import { ApiError } from '../errors';

// For each step of the SMTP exchange. The app stops waiting after 10 s.
const SMTP_TIMEOUT_MS = 4000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

function convertSmtpError(error: SmtpError, recipient: string): ApiError {
  // The cause is logged, and an SMTP reply often quotes the recipient.
  const cause = new Error(error.message.replaceAll(recipient, '[recipient]'));
  const isRecipientRejected = error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 550;
  return isRecipientRejected
    ? new ApiError('invalid_request', 'The mail server rejected the email address', { cause })
    : new ApiError('service_unavailable', 'The mail server is unavailable', { cause });
}

export function createMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Terrapin', address: fromAddress } },
  );
  return {
    async sendMail(mail: Mail): Promise<void> {
      await transport.sendMail(mail).catch((error: SmtpError) => {
        throw convertSmtpError(error, mail.to);
      });
    },
  };
}
