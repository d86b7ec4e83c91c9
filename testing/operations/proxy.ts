import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { atCleanUp, freePort, scratchFolder } from '../scratch';
import { fromManual } from './manual';

/** Runs nginx on loopback with the manual's configuration. All that it writes goes into `folder`. */
export async function startProxy(serverUrl: string) {
  const [folder, port] = [scratchFolder(), await freePort()];
  const certificate = '-x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout privkey.pem -out fullchain.pem';
  const subject = '-subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `req ${certificate} ${subject}`.split(' '), { cwd: folder, stdio: 'ignore' });
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${folder};`);
  const configuration = fromManual('worker_connections', {
    'user www-data;': `daemon off; user ${process.getuid?.() === 0 ? 'root' : 'nobody'};`,
    'http {': `http { ${temporary.join(' ')}`,
    '/run': folder,
    '/var/log/nginx': folder,
    '/etc/letsencrypt/live/flights.example.org': folder,
    '127.0.0.1:8080': new URL(serverUrl).host,
    'listen 80;': `listen unix:${folder}/plain;`,
    'listen 443': `listen 127.0.0.1:${port}`,
  });
  writeFileSync(join(folder, 'nginx.conf'), configuration);
  const nginx = spawn('nginx', ['-p', folder, '-e', 'error.log', '-c', 'nginx.conf'], {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: 'ignore',
  });
  const exited = once(nginx, 'close');
  atCleanUp(() => (nginx.kill(), exited));
  const log = () => readFileSync(join(folder, 'error.log'), 'utf8');
  while (!existsSync(join(folder, 'nginx.pid'))) {
    if (await Promise.race([exited, sleep(20)])) throw new Error(`nginx ended: ${log()}`);
  }
  return { url: `https://127.0.0.1:${port}`, ca: readFileSync(join(folder, 'fullchain.pem')), log };
}
