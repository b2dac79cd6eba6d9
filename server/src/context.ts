import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { PurchaseVerifiers } from './purchases/purchaseVerifier';

export interface Context {
  database: Database;
  /**
   * A second pool on the same database. A code request holds its connection while the mail is
   * sent, so a slow SMTP server would otherwise starve the other routes.
   */
  signInDatabase: Database;
  mailer: Mailer;
  verifiers: PurchaseVerifiers;
  hashSecret: string;
  getNow: () => Date;
}
