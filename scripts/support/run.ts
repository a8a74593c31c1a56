import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Runs a command in the foreground, and ends this script with its status if it fails. */
export function run(command: string, args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  if (status !== 0) process.exit(status ?? 1);
}

export function runExpo(args: string[], env: Record<string, string> = {}): void {
  run(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...env,
  });
}

/** Left to itself, Metro uses only one of two cores. */
export function exportBundles(args: string[]): void {
  runExpo(['export', '--max-workers', String(Math.min(4, availableParallelism())), ...args]);
}
