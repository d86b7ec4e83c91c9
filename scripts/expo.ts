import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs an Expo command in the app's folder, with no call to Expo's services. */
export function expo(args: string[], folder = 'frontend'): void {
  execFileSync(process.execPath, [CLI, ...args], {
    cwd: folder,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}
