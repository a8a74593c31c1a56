import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from './capture.types';

// No width or height is asked for, since Android takes them as pixels and iOS as points.
export const captureView: CaptureView = async (view) => {
  // iOS's other way of drawing can report success with a blank image when the view is large.
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
  return path.startsWith('file://') ? path : `file://${encodeURI(path)}`;
};
