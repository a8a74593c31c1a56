import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { PictureRequest } from '@/lib/hooks/use-export-picture';
import { INK } from '@/lib/report/look';
import { pictureScale } from '@/lib/report/sheet';

import { scaledSize, SheetView } from './SheetView';

/** Holds the PNG's view, at its size in pixels, until it is captured. It belongs behind an opaque page. */
export function PictureHost({ sheet, crop, onDrawn, onFailed }: PictureRequest): ReactElement {
  const view = useRef<View>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const [hasImage, setHasImage] = useState(crop === null);
  const scale = pictureScale(sheet) / PixelRatio.get();

  useEffect(() => {
    if (!isLaidOut || !hasImage) return;
    const frame = requestAnimationFrame(() => view.current && onDrawn(view.current));
    return () => cancelAnimationFrame(frame);
  }, [isLaidOut, hasImage, onDrawn]);

  return (
    <View aria-hidden style={styles.host}>
      <View
        ref={view}
        testID="report-picture"
        collapsable={false}
        onLayout={() => setLaidOut(true)}
        style={[styles.paper, scaledSize(sheet.size, scale)]}
      >
        <SheetView
          sheet={sheet}
          crop={crop}
          scale={scale}
          onImageShown={() => setHasImage(true)}
          onImageFailed={onFailed}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  paper: { position: 'absolute', backgroundColor: INK.paper },
});
