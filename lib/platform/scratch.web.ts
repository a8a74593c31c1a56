import { blobAt, holdBlob, scratchBlobs } from './scratch-blobs';
import type { Scratch } from './scratch.types';

export const scratch: Scratch = {
  sizeOf: async (uri) => (await blobAt(uri)).size,

  async bytesOf(uri, part) {
    const blob = await blobAt(uri);
    return new Uint8Array(await (part ? blob.slice(part.at, part.at + part.length) : blob).arrayBuffer());
  },

  async write(fill) {
    // The browser holds a blob outside the page's memory, and on disk if need be.
    const pieces: Blob[] = [];
    await fill((bytes) => pieces.push(new Blob([bytes as BlobPart])));
    return holdBlob(new Blob(pieces));
  },

  remove(uri) {
    scratchBlobs.delete(uri);
    URL.revokeObjectURL(uri);
  },

  sweep: async () => [...scratchBlobs.keys()].forEach(scratch.remove),
};
