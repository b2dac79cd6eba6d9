import { test as baseTest, type Page } from '@playwright/test';

import { createDevServer } from '@/dev/server/devServer';
import { startMailCatcher } from '@/dev/server/mailCatcher';
import { DEV_SERVER_PORT } from '@/dev/server/port';
import { createTemporaryDatabase } from '@/server/test/helpers/temporaryDatabase';

export interface AccountServer {
  /** Opens a page with its own storage, whose API requests go to this server. */
  openDevice: () => Promise<Page>;
  getLatestCode: (email: string) => string;
  advanceClock: (milliseconds: number) => void;
}

/** Adds the `accountServer` fixture: the dev server on a temporary database, with its own SMTP. */
export const test = baseTest.extend<{ accountServer: AccountServer }>({
  async accountServer({ browser }, provideFixture) {
    const pages: Page[] = [];
    let clockOffsetMs = 0;
    const database = await createTemporaryDatabase();
    const mailCatcher = await startMailCatcher();
    const getNow = () => new Date(Date.now() + clockOffsetMs);
    const server = await createDevServer(database.url, mailCatcher.url, getNow);
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });

    await provideFixture({
      async openDevice() {
        const page = await browser.newPage();
        pages.push(page);
        await page.route(
          ({ port }) => Number(port) === DEV_SERVER_PORT,
          (route) => route.continue({ url: serverUrl + new URL(route.request().url()).pathname }),
        );
        return page;
      },
      getLatestCode: mailCatcher.getLatestCode,
      advanceClock(milliseconds) {
        clockOffsetMs += milliseconds;
      },
    });

    await Promise.all(pages.map((page) => page.close()));
    await server.close();
    await mailCatcher.close();
    await database.drop();
  },
});
