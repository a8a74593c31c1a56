import { blobAt, scratchBlobs } from './scratch-blobs';
import type { Scratch } from './scratch.types';

export const scratch: Scratch = {
  sizeOf: async (uri) => (await blobAt(uri)).size,

  bytesOf: async (uri) => new Uint8Array(await (await blobAt(uri)).arrayBuffer()),

  remove(uri) {
    scratchBlobs.delete(uri);
    URL.revokeObjectURL(uri);
  },

  sweep: async () => [...scratchBlobs.keys()].forEach(scratch.remove),
};
