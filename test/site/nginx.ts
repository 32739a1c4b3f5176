import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { WEB_BUILD } from '../support/site';

/** Debian keeps nginx off an ordinary user's path. */
const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
const CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';

/** Runs the shipped site on loopback. Only its ports and paths are changed. */
export async function startNginx(backendUrl: string) {
  const { default: getPort } = await import('get-port');
  const host = '127.0.0.1';
  const [plain, secure] = [`${host}:${await getPort({ host })}`, `${host}:${await getPort({ host })}`];
  const folder = mkdtempSync(join(tmpdir(), 'ghadipala-nginx-'));
  // Started by root, nginx reads the site as another user.
  chmodSync(folder, 0o755);
  cpSync(WEB_BUILD, join(folder, 'www'), { recursive: true });
  execFileSync('openssl', CERTIFICATE.split(' '), { cwd: folder, stdio: 'pipe' });

  let site = readFileSync('deploy/nginx.conf', 'utf8');
  for (const [shipped, local] of Object.entries({
    '127.0.0.1:8787': new URL(backendUrl).host,
    'listen 80': `listen ${plain}`,
    'listen 443': `listen ${secure}`,
    '/etc/letsencrypt/live/patro.example': folder,
    '/var/log/nginx': folder,
    '/var/www/ghadipala': join(folder, 'www'),
  })) {
    expect(site).toContain(shipped);
    site = site.replaceAll(shipped, local);
  }
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  const http = ['include /etc/nginx/mime.types;', 'access_log access.log;', ...temporary, site].join('\n');
  writeFileSync(join(folder, 'nginx.conf'), `daemon off; pid nginx.pid; events {} http { ${http} }`);

  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(nginx, 'exit');
  await expect.poll(() => existsSync(join(folder, 'nginx.pid'))).toBe(true);

  return {
    url: `https://${secure}`,
    plainUrl: `http://${plain}`,
    folder,
    async close() {
      nginx.kill();
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}
