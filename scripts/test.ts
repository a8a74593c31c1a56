// Every check. Those with no clock to beat run beside the tests, on the processor time that the tests leave idle.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

/** Babel makes much short-lived garbage, which a larger nursery collects less often. */
const env = { ...process.env, NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64` };

async function passes(commands: string[], priority?: number): Promise<boolean> {
  for (const command of commands) {
    const child = spawn(process.execPath, [process.env.npm_execpath!, ...command.split(' ')], {
      stdio: 'inherit',
      env,
    });
    if (priority) setPriority(child.pid!, priority);
    const [status] = await once(child, 'exit');
    if (status === 0) continue;
    process.on('exit', () => console.error(`Failed: npm ${command}`));
    return false;
  }
  return true;
}

void Promise.all([
  passes(['run -s lint', 'run -s types', 'run -s bundles'], constants.priority.PRIORITY_LOW),
  passes(['exec jest', 'run -s e2e']),
]).then((results) => (process.exitCode = results.every(Boolean) ? 0 : 1));
