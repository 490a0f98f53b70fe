import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { Feed } from './options';

const WORKSPACE = new URL('../app/', import.meta.url);

interface AppOptions {
  appPort: number;
  apiPort: string;
  feed?: Feed;
}

/**
 * Runs Expo on the dev app until `stop` resolves, or Expo ends by itself, as it
 * does when it has the keyboard and reads a Ctrl-C.
 *
 * @throws if Expo fails.
 */
export async function runApp(
  { appPort, apiPort, feed }: AppOptions,
  stop: Promise<unknown>,
): Promise<void> {
  const cli = createRequire(WORKSPACE).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', `${appPort}`], {
    cwd: WORKSPACE,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      ...process.env,
      // Only release builds inline these, so Metro's cache holds no old value.
      EXPO_PUBLIC_API_PORT: apiPort,
      EXPO_PUBLIC_FEED: feed,
    },
  });
  void stop.then(() => expo.kill());

  await once(expo, 'exit');
  if (expo.exitCode && !expo.killed) {
    throw new Error('Expo stopped, for the reason above.');
  }
}
