import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { seenThrough } from '@/components/plan/camera-style';
import { PlanImage } from '@/components/plan/PlanImage';
import { SceneLayer } from '@/components/plan/SceneLayer';
import type { EditorState } from '@/lib/editor/editor-state';
import { magnifierShapes } from '@/lib/editor/handles';
import { toScreen } from '@/lib/geometry/camera';
import { FLOATING_SHADOW } from '@/lib/theme/measures';
import { LIGHT } from '@/lib/theme/palette';
import type { PlanView } from '@/types/plan-touch';

const SIZE = 112;
const LENS = { width: SIZE, height: SIZE };
const INSET = 8;
const POWER = 3;

/** Shows what the finger covers, in a top corner that it is not near. It stays mounted, so its image is ready. */
export function Magnifier({ state, view }: { state: EditorState; view: PlanView }): ReactElement {
  const focus = state.live?.focus;
  const { x, y } = focus ?? { x: 0, y: 0 };
  const zoom = view.camera.zoom * POWER;
  const camera = { zoom, x: SIZE / 2 - x * zoom, y: SIZE / 2 - y * zoom };
  const finger = toScreen(view.camera, { x, y });
  const fingerInTheWay = finger.x < view.viewport.width / 2 && finger.y < SIZE * 1.6;
  const left = fingerInTheWay ? view.viewport.width - SIZE - INSET : INSET;

  return (
    <View testID="magnifier" aria-hidden style={[styles.lens, { left, opacity: focus ? 1 : 0 }]}>
      <View style={[styles.page, seenThrough(camera, LENS)]}>
        <PlanImage />
      </View>
      {focus && (
        <SceneLayer
          scene={{ shapes: magnifierShapes(state, { camera, viewport: LENS }), labels: [] }}
          viewport={LENS}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    ...LENS,
    position: 'absolute',
    top: INSET,
    borderRadius: SIZE / 2,
    overflow: 'hidden',
    backgroundColor: LIGHT.fill,
    boxShadow: FLOATING_SHADOW,
  },
  page: { ...LENS, position: 'absolute' },
});
