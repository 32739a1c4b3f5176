import { execSync } from 'node:child_process';
import { PLACEHOLDER_KEY } from './pack-key';
import { WEB_BUILD } from './site';

export const TEST_BUILD_ENV = { EXPO_PUBLIC_API_URL: '/api', EXPO_PUBLIC_PACK_KEYS: PLACEHOLDER_KEY };

/** Makes the production web build that browser tests run on. REUSE_BUILD=1 keeps the last one. */
export default function buildWeb() {
  if (process.env.REUSE_BUILD) return;
  execSync(`npm run -s build:web -- ${WEB_BUILD}`, {
    env: { ...process.env, ...TEST_BUILD_ENV },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
