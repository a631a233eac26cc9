import type { BrowserContext } from "@playwright/test";

import { startTestServer } from "../../apps/server/test/startTestServer";
import { startCorsProxy } from "../../dev/server/corsProxy";
import { test as baseTest } from "./fixtures";

/** Makes the preview in `context` use the server at `apiUrl` instead of its fake. */
export async function connectToServer(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript((kerfApiUrl) => Object.assign(window, { kerfApiUrl }), apiUrl);
}

/** A `test` whose page talks to a real server on a temporary database. */
export const test = baseTest.extend<{ apiUrl: string }>({
  apiUrl: [
    async ({ context }, runTest) => {
      const server = await startTestServer();
      const proxy = await startCorsProxy(server.url);
      await connectToServer(context, proxy.url);
      await runTest(proxy.url);
      proxy.close();
      await server.close();
    },
    { auto: true },
  ],
});
