/** A browser's scratch files, by their blob: URL. */
export const scratchBlobs = new Map<string, Blob>();

export function holdBlob(blob: Blob, uri = URL.createObjectURL(blob)): string {
  scratchBlobs.set(uri, blob);
  return uri;
}

export async function blobAt(uri: string): Promise<Blob> {
  return scratchBlobs.get(uri) ?? (await fetch(uri)).blob();
}
