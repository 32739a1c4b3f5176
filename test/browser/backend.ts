import { startRealServer } from '../node/real-server';
import { startBackendStandIn } from '../stand-ins/backend';
import { expect, test as base } from '../support/browser';

export { expect };

const behindSite =
  (start) =>
  async ({ site }, provide) => {
    const server = await start();
    site.backend = server.url;
    await provide(server);
    await server.close();
  };

/** Asking for either fixture puts it behind the page's /api. Set `site.backend` to switch or to cut it off. */
export const test = base.extend({
  /** The real server, on an empty, temporary DATA_DIR. */
  backend: behindSite(startRealServer),
  /** The stand-in, which can be made to fail. */
  standIn: behindSite(startBackendStandIn),
});
