import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { seenThrough } from '@/components/plan/camera-style';
import { MovingScene } from '@/components/plan/MovingScene';
import { PlanImage } from '@/components/plan/PlanImage';
import { SceneLayer } from '@/components/plan/SceneLayer';
import { magnifiedScene, type EditorSight } from '@/lib/editor/editor-scene';
import { toScreen } from '@/lib/geometry/camera';
import type { Point } from '@/lib/geometry/point';
import { useWorkspace } from '@/lib/hooks/use-workspace';
import { crossPath, discsPath } from '@/lib/scene/paths';
import { watchPreview } from '@/lib/stores/editor-touch';
import { FLOATING_SHADOW } from '@/lib/theme/measures';
import { LIGHT } from '@/lib/theme/palette';
import type { PlanView } from '@/types/plan-touch';
import type { Scene } from '@/types/scene';

const SIZE = 112;
const LENS = { width: SIZE, height: SIZE };
const MIDDLE = { x: SIZE / 2, y: SIZE / 2 };
const INSET = 8;
const POWER = 3;

const CROSSHAIR = crossPath(MIDDLE, 12, { x: 0, y: 0, ...LENS });
const SIGHTS: Scene = {
  shapes: [
    { key: 'crosshair-casing', d: CROSSHAIR, stroke: LIGHT.card, strokeWidth: 3 },
    { key: 'crosshair', d: CROSSHAIR, stroke: LIGHT.danger, strokeWidth: 1 },
    { key: 'rim', d: discsPath([MIDDLE], SIZE / 2, { x: 0, y: 0, ...LENS }), stroke: LIGHT.card, strokeWidth: 6 },
  ],
  labels: [],
};

/** In a top corner that the finger is not near. */
function leftFor(focus: Point, { camera, viewport }: PlanView): number {
  const finger = toScreen(camera, focus);
  return finger.x < viewport.width / 2 && finger.y < SIZE * 1.6 ? viewport.width - SIZE - INSET : INSET;
}

/** Shows what the finger covers. It stays mounted, so that its image is ready. */
export function Magnifier({ sight }: { sight: EditorSight }): ReactElement {
  const { editor } = useWorkspace();
  const left = useStore(editor.preview, (preview) => preview?.focus && leftFor(preview.focus, sight.view));
  const camera = useSharedValue(sight.view.camera);
  const throughLens = useAnimatedStyle(() => seenThrough(camera.get(), LENS));

  const watch = useCallback(
    (draw: (scene: Scene) => void) =>
      watchPreview(editor, (preview) => {
        if (!preview.focus) return;
        const zoom = sight.view.camera.zoom * POWER;
        const lens = { zoom, x: MIDDLE.x - preview.focus.x * zoom, y: MIDDLE.y - preview.focus.y * zoom };
        camera.set(lens);
        draw(magnifiedScene(sight, preview, { camera: lens, viewport: LENS }));
      }),
    [editor, sight, camera],
  );

  return (
    <View testID="magnifier" aria-hidden style={[styles.lens, { left, opacity: left ? 1 : 0 }]}>
      <Animated.View style={[styles.page, throughLens]}>
        <PlanImage />
      </Animated.View>
      {left !== undefined && <MovingScene watch={watch} viewport={LENS} />}
      <SceneLayer scene={SIGHTS} viewport={LENS} />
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
