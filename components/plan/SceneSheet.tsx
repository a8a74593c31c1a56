import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '@/lib/geometry/box';

export const PATH_DEFAULTS = { fill: 'none', strokeLinejoin: 'round' } as const;

type Props = {
  viewport: Size;
  /** Drawn beyond each side, to hide the sheet's edge while it is panned. */
  overdraw?: number;
  paths: ReactNode;
  /** The labels. */
  children: ReactNode;
};

/** The clear sheet that a scene is drawn on, in screen coordinates. */
export function SceneSheet({ viewport, overdraw = 0, paths, children }: Props): ReactElement {
  // On a phone, Svg cuts its size down to whole units, which would shrink the drawing against the plan.
  const width = Math.ceil(viewport.width + 2 * overdraw);
  const height = Math.ceil(viewport.height + 2 * overdraw);
  return (
    <View aria-hidden style={styles.sheet}>
      <View style={[styles.placed, { left: -overdraw, top: -overdraw }]}>
        <Svg width={width} height={height} viewBox={`${-overdraw} ${-overdraw} ${width} ${height}`}>
          {paths}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  placed: { position: 'absolute' },
});
