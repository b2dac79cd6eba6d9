import type { Mail } from '../mail/mailer';
import { MINUTE_MS } from '../time';
import { CODE_LIFETIME_MS } from './limits';

export function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Terrapin sign-in code`,
    text: [
      `Your Terrapin sign-in code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}
