import { mkdir } from 'node:fs/promises';
import { buildServer } from './app';
import { logOutput } from './log-output';
import { readSettings } from './settings';

/** How long requests in flight get to finish, inside the ten seconds that Docker allows. */
const DRAIN_MS = 8000;

/** Log lines that nobody reads would keep the process alive, so they get only this long. */
const LAST_LINES_MS = 500;

async function main() {
  const settings = readSettings(process.env);
  await mkdir(settings.DATA_DIR, { recursive: true });
  const app = await buildServer(settings, { logTo: logOutput(process.stdout) });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'Shutting down');
      setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
      void app.close().then(() => setTimeout(() => process.exit(), LAST_LINES_MS).unref());
    });
  }
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(`The server did not start. ${error.message}`);
  process.exit(1);
});
