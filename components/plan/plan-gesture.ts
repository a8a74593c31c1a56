import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { followFingers, type CameraLimits } from '@/lib/editor/camera-moves';
import { TAP_SLOP } from '@/lib/editor/finger';
import { toPlan, type Camera } from '@/lib/geometry/camera';
import type { Point, ScreenPoint } from '@/lib/geometry/point';
import { GESTURE_OUTLIVES_CANCEL } from '@/lib/platform/system-ui';
import { landTap } from '@/lib/stores/last-tap';
import type { HeldTouch, PlanTouch } from '@/types/plan-touch';

type Finger = { id: number; x: number; y: number };

/** `serial` counts touches, so that a late answer about an earlier one is ignored. */
type Touches = { serial: number; fingers: Finger[]; origin: Finger; strayed: boolean; movingCamera: boolean };

type Wiring = {
  camera: SharedValue<Camera>;
  limits: SharedValue<CameraLimits>;
  touch: PlanTouch;
  onCameraStart: () => void;
  onCameraEnd: (camera: Camera) => void;
};

function fingersOf(touches: TouchData[]): Finger[] {
  'worklet';
  return touches.map(({ id, x, y }) => ({ id, x, y }));
}

/**
 * One gesture for all that fingers do on the plan. Pan and pinch stay on the UI thread until they end.
 * Whether a finger has taken hold of something is asked of the JS thread, and the plan waits for the answer.
 */
export function createPlanGesture({ camera, limits, touch, onCameraStart, onCameraEnd }: Wiring): ManualGesture {
  const touches = makeMutable<Touches>({
    serial: 0,
    fingers: [],
    origin: { id: 0, x: 0, y: 0 },
    strayed: false,
    movingCamera: false,
  });
  const freeSerial = makeMutable(0);

  let held: HeldTouch | null = null;
  let tapCounts = (): boolean => true;
  const press = (at: Point, zoom: number, serial: number, inWindow: ScreenPoint): void => {
    tapCounts = landTap({ at: inWindow, target: 'plan' }, TAP_SLOP);
    held = touch.press?.(at, zoom) ?? null;
    if (!held) freeSerial.set(serial);
  };
  const cancel = (): void => {
    held?.cancel();
    held = null;
  };
  const move = (at: Point): void => held?.move(at);
  const release = (at: Point, zoom: number, strayed: boolean): void => {
    if (!strayed && !tapCounts()) return cancel();
    if (held) held.release(at);
    else if (!strayed) touch.tap(at, zoom);
    held = null;
  };

  return Gesture.Manual()
    .withTestId('plan')
    .onTouchesDown((event) => {
      'worklet';
      const fingers = fingersOf(event.allTouches);
      const serial = touches.get().serial + 1;
      touches.set({ serial, fingers, origin: fingers[0], strayed: false, movingCamera: fingers.length > 1 });
      if (fingers.length > 1) {
        scheduleOnRN(cancel);
        scheduleOnRN(onCameraStart);
      } else {
        const [{ absoluteX: x, absoluteY: y }] = event.allTouches;
        scheduleOnRN(press, toPlan(camera.get(), fingers[0]), camera.get().zoom, serial, { x, y });
      }
    })
    .onTouchesMove((event) => {
      'worklet';
      const before = touches.get();
      if (!before.fingers.length) return;
      const moved = fingersOf(event.changedTouches);
      const fingers = before.fingers.map((finger) => moved.find(({ id }) => id === finger.id) ?? finger);
      const strayed =
        before.strayed || Math.hypot(fingers[0].x - before.origin.x, fingers[0].y - before.origin.y) > TAP_SLOP;
      const free = freeSerial.get() === before.serial;
      const movingCamera = before.movingCamera || (free && strayed);
      touches.set({ ...before, fingers, strayed, movingCamera });
      if (movingCamera) {
        if (!before.movingCamera) scheduleOnRN(onCameraStart);
        camera.set(
          followFingers(camera.get(), limits.get(), before.movingCamera ? before.fingers : [before.origin], fingers),
        );
      } else if (!free) {
        scheduleOnRN(move, toPlan(camera.get(), fingers[0]));
      }
    })
    .onTouchesUp((event, gesture) => {
      'worklet';
      const before = touches.get();
      const lifted = fingersOf(event.changedTouches);
      const fingers = before.fingers.filter((finger) => !lifted.some(({ id }) => id === finger.id));
      touches.set({ ...before, fingers });
      if (fingers.length) return;
      if (before.fingers.length && !before.movingCamera) {
        scheduleOnRN(release, toPlan(camera.get(), before.fingers[0]), camera.get().zoom, before.strayed);
      }
      gesture.end();
    })
    .onTouchesCancelled((_event, gesture) => {
      'worklet';
      if (GESTURE_OUTLIVES_CANCEL) gesture.fail();
    })
    .onFinalize(() => {
      'worklet';
      const before = touches.get();
      touches.set({ ...before, fingers: [], movingCamera: false });
      if (before.movingCamera) scheduleOnRN(onCameraEnd, camera.get());
      scheduleOnRN(cancel);
    });
}
