import { useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { cameraLimits, moveCamera } from '@/lib/editor/camera-moves';
import type { Size } from '@/lib/geometry/box';
import type { Camera } from '@/lib/geometry/camera';
import { takePointer } from '@/lib/platform/plan-pointer';
import type { PlanTouch } from '@/types/plan-touch';

import { createPlanGesture } from './plan-gesture';

const WHEEL_REST_MS = 150;

type PlanCamera = {
  /** Follows the fingers, outside React. */
  live: SharedValue<Camera>;
  /** Where it last came to rest. */
  settled: Camera;
  /** Null while the view is fitted. */
  refit: (() => void) | null;
  gesture: ManualGesture;
  surface: RefObject<View | null>;
};

export function useCamera(fitted: Camera, page: Size, viewport: Size, touch: PlanTouch): PlanCamera {
  const [moved, setMoved] = useState<Camera | null>(null);
  const settled = moved ?? fitted;
  const live = useSharedValue(settled);
  const limits = useSharedValue(cameraLimits(page, viewport, fitted));
  const surface = useRef<View>(null);

  useLayoutEffect(() => limits.set(cameraLimits(page, viewport, fitted)), [limits, page, viewport, fitted]);
  useLayoutEffect(() => {
    if (!moved) live.set(fitted);
  }, [live, moved, fitted]);

  useEffect(() => {
    if (!surface.current) return;
    let rest: ReturnType<typeof setTimeout>;
    return takePointer(surface.current, (factor, at) => {
      live.set(moveCamera(live.get(), limits.get(), at, at, factor));
      clearTimeout(rest);
      rest = setTimeout(() => setMoved(live.get()), WHEEL_REST_MS);
    });
  }, [live, limits]);

  const gesture = useMemo(
    () => createPlanGesture({ camera: live, limits, touch, onSettle: setMoved }),
    [live, limits, touch],
  );
  return { live, settled, refit: moved && (() => setMoved(null)), gesture, surface };
}
