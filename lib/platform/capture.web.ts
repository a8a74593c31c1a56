import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from './capture.types';
import { blobAt, holdBlob } from './scratch-blobs';

export const captureView: CaptureView = async (view) =>
  holdBlob(await blobAt(await captureRef(view, { format: 'png', result: 'data-uri' })));
