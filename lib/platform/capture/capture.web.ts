import { captureRef } from 'react-native-view-shot';

import { blobAt, holdBlob } from '@/lib/platform/scratch/scratch-blobs';

import type { CaptureView } from './capture.types';

export const captureView: CaptureView = async (view) =>
  holdBlob(await blobAt(await captureRef(view, { format: 'png', result: 'data-uri' })));
