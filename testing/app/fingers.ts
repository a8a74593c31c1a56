// Touches on the Editor's plan, handed to its gesture in the order that each platform's native handler uses.
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { EditorOverlay } from '@/components/editor/EditorOverlay';
import { PlanViewport } from '@/components/plan/PlanViewport';
import { toScreen } from '@/lib/geometry/camera';

import { eventually, fire } from './launch';

type Spot = { x: number; y: number };
type Touch = Spot & { id: number };

const inWindow = (touch: Touch) => ({ ...touch, absoluteX: touch.x, absoluteY: touch.y });

export const VIEWPORT = { width: 390, height: 480 };

/** Jest lays nothing out. */
export async function layOutPlan() {
  const viewport = await eventually(() => screen.UNSAFE_getByType(PlanViewport));
  const view = viewport.find(({ type }) => typeof type === 'string');
  await fire(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...VIEWPORT } } });
}

/** The camera that the overlay is drawn for. */
export const settledCamera = () => screen.UNSAFE_getByType(EditorOverlay).props.view.camera;

export const onScreen = (point: Spot) => toScreen(settledCamera(), point);

/** One run of the gesture, in screen points. */
export function fingers() {
  const { handlers } = getByGestureTestId('plan') as any;
  let resting: Touch[] = [];
  const finalize = () => handlers.onFinalize({});
  const send = (name: string, changedTouches: Touch[], manager = { end: finalize, fail: finalize }) =>
    act(async () => handlers[name]({ changedTouches, allTouches: resting.map(inWindow) }, manager));

  return {
    down(spot: Spot) {
      resting = [...resting, { ...spot, id: resting.length }];
      return send('onTouchesDown', resting.slice(-1));
    },
    move(...spots: Spot[]) {
      resting = spots.map((spot, id) => ({ ...spot, id }));
      return send('onTouchesMove', resting);
    },
    async up() {
      for (; resting.length; resting = resting.slice(1)) await send('onTouchesUp', resting.slice(0, 1));
    },
    /** The system takes the fingers. iOS leaves the gesture running; Android is already ending it. */
    async cancel() {
      if (Platform.OS === 'ios') return send('onTouchesCancelled', resting);
      const endTwice = () => {
        throw new Error('NullPointerException: the handler was reset while it was being cancelled.');
      };
      await send('onTouchesCancelled', resting, { end: endTwice, fail: endTwice });
      await act(async () => finalize());
    },
  };
}

export async function tapPlan(...points: Spot[]) {
  for (const point of points) {
    const touch = fingers();
    await touch.down(onScreen(point));
    await touch.up();
  }
}

export async function dragOnPlan(from: Spot, to: Spot) {
  const touch = fingers();
  await touch.down(onScreen(from));
  await touch.move(onScreen(to));
  await touch.up();
}
