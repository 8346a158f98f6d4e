import { spawn, type ChildProcess } from 'node:child_process';

import { EXAMPLE_ENVIRONMENT } from '@/plugins/build-environment';

/** Runs the Expo CLI without contacting Expo's services. This process exits with the CLI's exit code. */
export function runExpo(expoArguments: string[]): ChildProcess {
  const environment = {
    ...process.env,
    // NativeWind evaluates the phone's app.config.ts too, which refuses a production build without these.
    ...EXAMPLE_ENVIRONMENT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: environment,
    stdio: 'inherit',
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  return child;
}
