import { buf as crc32 } from 'crc-32';

import { inSlices, type Pace } from './pacing';

/** Nearly all of a backup's time is spent here. Without a JIT, this library takes half as long as fflate. */
export async function checksumOf(bytes: Uint8Array, pace: Pace): Promise<number> {
  let sum = 0;
  await inSlices(bytes, pace, (slice) => (sum = crc32(slice, sum)));
  return sum >>> 0;
}
