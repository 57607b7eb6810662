import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import handler from 'serve-handler';

export const WEB_BUILD = process.env.WEB_BUILD ?? 'dist/web';

/** Serves the web build on a free local port for as long as `work` takes. */
export async function whileServing(work: (baseURL: string) => Promise<void>): Promise<void> {
  const server = createServer((request, response) => handler(request, response, { public: WEB_BUILD }));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  try {
    await work(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close();
  }
}
