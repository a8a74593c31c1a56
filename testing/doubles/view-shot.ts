// jest.mock('react-native-view-shot', () => jest.requireActual('@/testing/doubles/view-shot'));
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Children, type Component } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type ViewProps } from 'react-native';
import type { CaptureOptions } from 'react-native-view-shot';
import sharp from 'sharp';

import { Directory, File, Paths } from './file-system';
import { disk } from './phone-disk';
import { exportLog } from './phone-exports';
import { media } from './phone-media';

const isAndroid = Platform.OS === 'android';

const pictureView = () => screen.getByTestId('report-picture', { includeHiddenElements: true });

/** Jest lays nothing out. Call this after asking for a PNG, to do what the phone would. */
export async function layOutPicture() {
  const view = await waitFor(pictureView, { timeout: 20_000 });
  const { width, height } = StyleSheet.flatten(view.props.style);
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

/** A PNG of the view's size and background, which is transparent unless it has one. iOS gives a path, not a URI. */
export async function captureRef({ props }: Component<ViewProps>, options: CaptureOptions = {}) {
  await media.onCall('captureRef');
  if (props.collapsable !== false) throw new Error('No view found with that tag.');
  const style = StyleSheet.flatten(props.style);
  const pixels = (laidOut: unknown, asked?: number) =>
    Math.round(asked && isAndroid ? asked : (asked ?? Number(laidOut)) * PixelRatio.get());
  const [width, height] = [pixels(style.width, options.width), pixels(style.height, options.height)];
  const isBlank = !isAndroid && !options.useRenderInContext && (width > 2000 || height > 3000);
  const background = (!isBlank && (style.backgroundColor as string)) || '#00000000';
  const lines = pictureView().findAllByType(Text);
  exportLog.captured.push({
    width,
    height,
    texts: lines.map((line) => Children.toArray(line.props.children).join('')),
  });

  const png = await sharp({ create: { width, height, channels: 4, background } })
    .png({ compressionLevel: 1 })
    .toBuffer();
  const folder = isAndroid ? Paths.cache : new Directory(`file://${disk.container}/tmp/ReactNative`);
  disk.folders.add(folder.path);
  const file = new File(folder, `ReactNative-snapshot-image${media.filesMade++}.png`);
  try {
    file.write(png);
  } catch (error) {
    // Android ignores its encoder's failure, and hands back the half that was written.
    if (!isAndroid || disk.isStopped) throw error;
  }
  return isAndroid ? file.uri : file.path;
}
