import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import qrcode from 'qrcode-terminal';
import { EXPO_CLI, OFFLINE_ENV, ROOT } from '../scripts/expo';
import { startDevBackend } from './backend';

const freePortFrom = (first: number) => getPort({ port: portNumbers(first, first + 100) });

async function main() {
  const appPort = await freePortFrom(Number(process.env.PORT ?? 8081));
  const apiPort = await freePortFrom(8787);
  const backend = await startDevBackend({ host: '0.0.0.0', port: apiPort });

  console.log(
    `\nGhadipala\n  In a browser  http://localhost:${appPort}\n  Backend       http://localhost:${apiPort}`,
  );
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  if (lan) {
    console.log(`  On a phone    exp://${lan}:${appPort} (Expo Go for SDK 57, on the same network)\n`);
    qrcode.generate(`exp://${lan}:${appPort}`, { small: true });
  }

  const expo = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', '--go', '--web', '--port', `${appPort}`], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...OFFLINE_ENV,
      // One whole bundle, as on a phone, so that the app keeps working with the network switched off.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_DEV_API_PORT: `${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lan,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => void backend.close().finally(() => process.exit(code ?? 0)));
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
