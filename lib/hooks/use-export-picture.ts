import { useState } from 'react';
import type { View } from 'react-native';

import type { Picture } from '@/lib/export/export-report';
import { captureView } from '@/lib/platform/capture/capture';
import { withinTime } from '@/lib/platform/timing';

/** A picture to put on screen, and whom to tell when all of it is there. */
export type PictureRequest = Picture & { onDrawn(view: View): void; onFailed(error: unknown): void };

const DRAW_TIMEOUT_MS = 30_000;

/** While `capture` runs, `request` must be rendered. */
export function useExportPicture(): { request: PictureRequest | null; capture(picture: Picture): Promise<string> } {
  const [request, setRequest] = useState<PictureRequest | null>(null);

  async function capture(picture: Picture): Promise<string> {
    const drawn = new Promise<View>((onDrawn, onFailed) => setRequest({ ...picture, onDrawn, onFailed }));
    return withinTime(drawn.then(captureView), DRAW_TIMEOUT_MS).finally(() => setRequest(null));
  }

  return { request, capture };
}
