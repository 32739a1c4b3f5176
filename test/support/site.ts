import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export const WEB_BUILD = 'build/web';

/** Serves a web build on loopback. Calls to /api are cut off until `backend` holds a server's address. */
export async function startSite(folder = WEB_BUILD) {
  // Like many hosts, it answers with index.html for any missing file, even a script.
  const serveFile = sirv(folder, { single: true, ignores: false, dev: true });
  const server = createServer((incoming, reply) => {
    if (!incoming.url?.startsWith('/api/')) return serveFile(incoming, reply);
    if (!site.backend) return void reply.destroy();
    const { method, headers } = incoming;
    const forwarded = request(
      site.backend + incoming.url.slice('/api'.length),
      { method, headers },
      (answer) =>
        answer
          .on('error', () => reply.destroy())
          .pipe(reply.writeHead(answer.statusCode ?? 502, answer.headers)),
    );
    incoming.pipe(forwarded.on('error', () => reply.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const site = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    backend: undefined as string | undefined,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return site;
}
