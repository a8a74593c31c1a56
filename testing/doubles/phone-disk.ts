// The disk under both storage doubles, with the ways in which a phone's disk lets an app down.

function freshDisk() {
  return {
    /** By absolute path. */
    files: new Map<string, Uint8Array>(),
    folders: new Set(['/app-1/Documents', '/app-1/Caches']),
    container: '/app-1',
    /** AsyncStorage's keys. On iOS, `null` stands for a long value, which has a file of its own in `longValues`. */
    keys: new Map<string, string | null>(),
    longValues: new Map<string, string>(),
    /** What iOS holds in memory until the app stops. */
    memory: undefined as { keys: Map<string, string | null>; longValues: Map<string, string> } | undefined,
    /** Every write so far, described. */
    writes: [] as string[],
    trap: undefined as { at: number; fault: 'fail' | 'stop' } | undefined,
    /** Refuses every write that needs room, until a file is deleted. */
    isFull: false,
    isStopped: false,
  };
}

// Held globally, so that it outlives `jest.resetModules()` as a disk outlives a restart.
const holder = globalThis as { phoneDisk?: ReturnType<typeof freshDisk> };
export const disk = (holder.phoneDisk ??= freshDisk());

export function wipeDisk() {
  Object.assign(disk, freshDisk());
}

/** The next write but `skipped` either fails, or is the last thing that the app does before `restartPhone`. */
export function trapWrite(skipped: number, fault: 'fail' | 'stop') {
  disk.trap = { at: disk.writes.length + skipped, fault };
}

export function restartPhone() {
  Object.assign(disk, { memory: undefined, trap: undefined, isStopped: false });
}

/** What iOS does at an app update. */
export function moveContainer() {
  const from = disk.container;
  disk.container = `${from}-moved`;
  const moved = (path: string) => disk.container + path.slice(from.length);
  disk.files = new Map([...disk.files].map(([path, bytes]) => [moved(path), bytes]));
  disk.folders = new Set([...disk.folders].map(moved));
}

export function assertRunning() {
  if (disk.isStopped) throw new Error('The app has stopped.');
}

type Write = { whole: () => void; torn?: () => void; needsRoom?: boolean };

/** One write. If it does not go through, only its `torn` part happens, and the error has no code to go by. */
export function writeToDisk(description: string, { whole, torn, needsRoom = true }: Write) {
  assertRunning();
  const fault = disk.trap?.at === disk.writes.length ? disk.trap.fault : undefined;
  disk.writes.push(description);
  if (!fault && !(disk.isFull && needsRoom)) return whole();
  torn?.();
  disk.isStopped = fault === 'stop';
  throw new Error(`Could not ${description}.`);
}
