import { chromium, type Browser, type BrowserContext } from '@playwright/test';
import { App } from './app';
import { chromiumPath, PHONE } from './browser';

export interface OpenProfile {
  app: App;
  context: BrowserContext;
  /** The ids of this browser's own processes, of one type or all. */
  processIds(type?: string): Promise<number[]>;
}

/** A browser whose storage is really on disk, in `folder`. */
export async function openProfile(folder: string, baseURL?: string): Promise<OpenProfile> {
  const context = await chromium.launchPersistentContext(folder, { ...PHONE, baseURL, executablePath: chromiumPath() });
  const session = await (context.browser() as Browser).newBrowserCDPSession();
  return {
    context,
    app: new App(context.pages()[0] ?? (await context.newPage())),
    async processIds(type) {
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      return processInfo.filter((process) => !type || process.type === type).map(({ id }) => id);
    },
  };
}
