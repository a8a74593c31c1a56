import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { Box, Size } from '@/lib/geometry/box';
import { fitCamera, toScreen, type Camera } from '@/lib/geometry/camera';
import { usePlanPage } from '@/lib/hooks/use-plan-page';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '@/lib/theme/measures';
import { LIGHT } from '@/lib/theme/palette';
import type { PlanTouch, SceneView } from '@/types/plan-touch';

import { seenThrough } from './camera-style';
import { CameraLayer } from './CameraLayer';
import { PlanImage } from './PlanImage';
import { useCamera } from './use-camera';

const INSET = 8;
const OVERDRAW = 96;

/** As `fitCamera`, but the box does not reach under a button in the viewport's `corner`. */
export function fitClearOfCorner(box: Box, viewport: Size, margin: number): Camera {
  const room = TOUCH_TARGET + INSET;
  const fitted = fitCamera(box, viewport, margin);
  const { x, y } = toScreen(fitted, { x: box.x + box.width, y: box.y });
  return y < room && x > viewport.width - room ? fitCamera(box, viewport, room) : fitted;
}

type Props = {
  /** The fitted camera for a viewport. */
  frame: (viewport: Size) => Camera;
  /** A change of this gives up the user's own zoom for the fitted one. */
  refitKey?: number | string;
  touch: PlanTouch;
  onRefit?: () => void;
  /** Floats in the top right corner. */
  corner?: ReactNode;
  /** Draws over the plan, in screen coordinates. */
  children: (view: SceneView) => ReactNode;
};

function SizedViewport({
  viewport,
  frame,
  refitKey,
  touch,
  onRefit,
  corner,
  children,
}: Props & { viewport: Size }): ReactElement {
  const { t } = useTranslation();
  const { page, missing } = usePlanPage();
  const fitted = useMemo(() => frame(viewport), [frame, viewport]);
  const { live, settled, refit, gesture, surface } = useCamera({ fitted, refitKey, page, viewport, touch });
  const moved = refit !== null;

  const view = useMemo((): SceneView => {
    const side = TOUCH_TARGET + INSET;
    const fitButton = { x: viewport.width - side, y: viewport.height - side, width: side, height: side };
    return { camera: settled, viewport, overdraw: OVERDRAW, reserved: moved ? [fitButton] : [], moved };
  }, [settled, viewport, moved]);

  // The overlay is drawn for the settled camera. Undoing that inside the live one keeps it on the plan in every frame.
  const throughLive = useAnimatedStyle(() => seenThrough(live.get(), viewport));
  const undoSettled = { zoom: 1 / settled.zoom, x: -settled.x / settled.zoom, y: -settled.y / settled.zoom };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View ref={surface} collapsable={false} role="group" aria-label={t('project.plan')} style={styles.fill}>
          <CameraLayer style={[styles.layer, viewport, throughLive]} settled={seenThrough(settled, viewport)}>
            <PlanImage zoom={settled.zoom} />
            <View style={[styles.layer, viewport, seenThrough(undoSettled, viewport)]}>{children(view)}</View>
          </CameraLayer>
        </View>
      </GestureDetector>
      {missing && (
        <View style={styles.missing}>
          <Notice tone="warning" message={t('project.planMissing')} />
        </View>
      )}
      {corner && <View style={styles.corner}>{corner}</View>}
      {refit && (
        <IconButton
          icon="fit-to-screen-outline"
          label={t('project.fit')}
          style={styles.fit}
          onPress={() => {
            onRefit?.();
            refit();
          }}
        />
      )}
    </>
  );
}

/** The open project's plan, to pan, pinch and touch. */
export function PlanViewport({ style, ...props }: Props & { style?: StyleProp<ViewStyle> }): ReactElement {
  const [viewport, setViewport] = useState<Size>();
  return (
    <View
      style={[styles.viewport, style]}
      // A screen that is covered, or squeezed out by the keyboard, is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setViewport({ width: layout.width, height: layout.height })
      }
    >
      {viewport && <SizedViewport viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Light in either theme: the grid reaches past the page, and is drawn for paper.
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: LIGHT.fill },
  fill: { flex: 1 },
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  fit: { position: 'absolute', right: INSET, bottom: INSET, boxShadow: FLOATING_SHADOW },
  corner: { position: 'absolute', top: INSET, right: INSET, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
  missing: { position: 'absolute', top: INSET, left: INSET, right: INSET, pointerEvents: 'none' },
});
