import { blobAt, holdBlob, scratchBlobs } from './scratch-blobs';
import type { Scratch } from './scratch.types';

const BLOB_BYTES = 4 * 2 ** 20;

export const scratch: Scratch = {
  sizeOf: async (uri) => (await blobAt(uri)).size,

  async bytesOf(uri, part) {
    const blob = await blobAt(uri);
    return new Uint8Array(await (part ? blob.slice(part.at, part.at + part.length) : blob).arrayBuffer());
  },

  async write(fill) {
    // The browser holds a blob outside the page's memory, and on disk if need be. Each is slow to make, so they are few.
    const blobs: Blob[] = [];
    let [pieces, length]: [BlobPart[], number] = [[], 0];
    await fill((bytes) => {
      pieces.push(bytes as BlobPart);
      if ((length += bytes.length) < BLOB_BYTES) return;
      blobs.push(new Blob(pieces));
      [pieces, length] = [[], 0];
    });
    return holdBlob(new Blob([...blobs, ...pieces]));
  },

  remove(uri) {
    scratchBlobs.delete(uri);
    URL.revokeObjectURL(uri);
  },

  sweep: async () => [...scratchBlobs.keys()].forEach(scratch.remove),
};
