import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Outcome } from '@/lib/editor/tool';
import { imageAngle, PAGE_UP, turnedBy, type ImageAngle } from '@/lib/geometry/angle';
import { distance, type ScreenPoint } from '@/lib/geometry/point';
import { oncePerFrame } from '@/lib/platform/timing';
import type { Editor } from '@/lib/stores/editor';
import { landTap } from '@/lib/stores/last-tap';

/** A thumb cannot do better than this; the field takes tenths. */
const STEP_DEG = 0.5;
/** So near the middle, a finger points nowhere. */
const HUB_RADIUS = 16;

/** Turns the dial to a finger that taps it or moves round its `middle`. */
export function dialGesture(
  editor: Editor,
  middle: ScreenPoint,
  turnTo: (angle: ImageAngle) => Outcome<unknown>,
): ComposedGesture {
  const nextFrame = oncePerFrame();
  // In an object, since Babel makes worklets of a gesture's callbacks, and those copy the variables that they use.
  const landing = { counts: (): boolean => true };
  const pointAt = (finger: ScreenPoint): Outcome<unknown> =>
    distance(middle, finger) < HUB_RADIUS
      ? {}
      : turnTo(turnedBy(PAGE_UP, Math.round(imageAngle(middle, finger) / STEP_DEG) * STEP_DEG));
  const keep = (finger: ScreenPoint, completed: boolean): void => {
    if (completed && landing.counts()) editor.apply(pointAt(finger));
  };
  const turn = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .maxPointers(1)
    .onBegin(({ absoluteX: x, absoluteY: y }) => (landing.counts = landTap({ at: { x, y }, target: 'dial' })))
    .onUpdate((finger) => nextFrame.run(() => editor.show(pointAt(finger))))
    .onEnd(keep)
    .onFinalize(() => {
      nextFrame.cancel();
      editor.show(null);
    });
  return Gesture.Exclusive(turn, Gesture.Tap().runOnJS(true).onEnd(keep));
}
