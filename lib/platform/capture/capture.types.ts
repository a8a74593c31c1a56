import type { View } from 'react-native';

/** A scratch PNG of a view, at the screen's own density. The caller removes it. */
export type CaptureView = (view: View) => Promise<string>;
