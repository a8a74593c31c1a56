import { pause } from '@/lib/platform/timing';

/** Small enough for a phone to checksum within a frame or two. */
const SLICE_BYTES = 128 * 1024;
const LONGEST_STRETCH_MS = 50;

/** Await it between slices of work. It lets the screen answer now and then, and rejects once the work is cancelled. */
export type Pace = () => Promise<void>;

export function paceUntil(signal: AbortSignal): Pace {
  let rested = Date.now();
  return async () => {
    if (Date.now() - rested > LONGEST_STRETCH_MS) {
      await pause();
      rested = Date.now();
    }
    if (signal.aborted) throw new Error('Cancelled');
  };
}

/** Hands on at least one slice, and says which is the last. */
export async function inSlices(
  bytes: Uint8Array,
  pace: Pace,
  take: (slice: Uint8Array, isLast: boolean) => void,
  sliceBytes = SLICE_BYTES,
): Promise<void> {
  let at = 0;
  do {
    take(bytes.subarray(at, at + sliceBytes), (at += sliceBytes) >= bytes.length);
    await pace();
  } while (at < bytes.length);
}
