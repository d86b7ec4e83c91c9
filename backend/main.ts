#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { testPush } from './alerts/testCommand';
import { readConfig, SettingError } from './core/config';
import { messageOf } from './core/log';
import { demoCommand } from './demo/command';
import { checkFeed } from './feed/check';
import { startService } from './service';

const USAGE =
  'usage: airport-flight-status [demo … | feed:check … | push:test TOKEN]. With no command it serves the app and API.';

const print = (line: string) => console.log(line.replace(/(?!\n)\p{Cc}/gu, ' '));

async function runServer() {
  const config = readConfig(process.env);
  const webRoot = fileURLToPath(new URL('../dist/web', import.meta.url));
  const starting = startService(config, { webRoot: existsSync(webRoot) ? webRoot : null });
  let stopping: Promise<void> | undefined;
  const stop = () => void (stopping ??= starting.then((service) => service.stop()).then(() => process.exit()));
  process.on('SIGINT', stop).on('SIGTERM', stop);
  // npm and npx start us through a shell that dies of a SIGTERM without passing it on.
  const shell =
    /^(node dist\/server\.js|"?airport-flight-status"?)$/.test(process.env.npm_lifecycle_script ?? '') && process.ppid;
  if (shell) setInterval(() => process.ppid !== shell && stop(), 200).unref();
  const { url } = await starting;
  console.log(`Airport Flight Status is at ${url}${config.feed === 'demo' ? ' with demo data' : ''}`);
}

async function run([command, ...rest]: string[]) {
  if (command === undefined) return runServer();
  if (command === 'demo') return console.log(await demoCommand(rest, readConfig(process.env), Date.now()));
  if (command === 'feed:check') return checkFeed(rest, print);
  if (command === 'push:test') return testPush(rest, readConfig(process.env), print);
  if (command === '--help') return console.log(USAGE);
  throw new SettingError(USAGE);
}

await run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SettingError ? error.message : `Failed: ${messageOf(error)}`);
  process.exitCode = 1;
});
