import { useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { cameraLimits, moveCamera, type CameraLimits } from '@/lib/editor/camera-moves';
import type { Size } from '@/lib/geometry/box';
import type { Camera } from '@/lib/geometry/camera';
import { takePointer } from '@/lib/platform/plan-pointer/plan-pointer';
import type { PlanTouch } from '@/types/plan-touch';

import { createPlanGesture } from './plan-gesture';

const WHEEL_REST_MS = 150;
/** Twice this is under the second after which Reanimated hands a still value back to React. */
const FINGER_REST_MS = 300;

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

type Setup = { fitted: Camera; refitKey: unknown; page: Size; viewport: Size; touch: PlanTouch };

/** Reports the camera each time that it has moved and then stood still. Returns the way to stop. */
function watchForRest(live: SharedValue<Camera>, onRest: (camera: Camera) => void): () => void {
  let [before, reported] = ['', ''];
  const timer = setInterval(() => {
    const camera = live.get();
    const now = JSON.stringify(camera);
    if (now === before && now !== reported) {
      reported = now;
      onRest(camera);
    }
    before = now;
  }, FINGER_REST_MS);
  return () => clearInterval(timer);
}

function cameraGesture(
  camera: SharedValue<Camera>,
  limits: SharedValue<CameraLimits>,
  touch: PlanTouch,
  settle: (camera: Camera) => void,
): [ManualGesture, () => void] {
  let stopWatch: (() => void) | undefined;
  const stop = (): void => stopWatch?.();
  const onCameraStart = (): void => {
    stop();
    stopWatch = watchForRest(camera, settle);
  };
  const onCameraEnd = (last: Camera): void => {
    stop();
    settle(last);
  };
  return [createPlanGesture({ camera, limits, touch, onCameraStart, onCameraEnd }), stop];
}

export function useCamera({ fitted, refitKey, page, viewport, touch }: Setup): PlanCamera {
  const [moved, setMoved] = useState<Camera | null>(null);
  const [fittedFor, setFittedFor] = useState(refitKey);
  if (fittedFor !== refitKey) {
    setFittedFor(refitKey);
    setMoved(null);
  }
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

  const [gesture, stopWatching] = useMemo(() => cameraGesture(live, limits, touch, setMoved), [live, limits, touch]);
  useEffect(() => stopWatching, [stopWatching]);
  return { live, settled, refit: moved && (() => setMoved(null)), gesture, surface };
}
