// A browser has one thread, so there a worklet may call anything. On a phone, calling a plain function crashes the app.
import { eventually, press } from './launch';

import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fingers, onScreen } from './fingers';
import { editFlat, OUTER_WALLS } from './flat';

const isWorklet = (value) => value?.__workletHash !== undefined;
const count = (pattern, code) => code.match(new RegExp(pattern, 'g'))?.length ?? 0;

/** What a worklet holds, at any depth, that would not work on the UI thread. Each fault is a path of names. */
function faultsIn(value, path: string): string[] {
  if (value === scheduleOnRN || isSharedValue(value)) return [];
  if (typeof value === 'function') return isWorklet(value) ? faultsInClosure(value, path) : [path];
  if (typeof value !== 'object' || value === null) return [];
  if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) return [path];
  return Object.entries(value).flatMap(([key, inner]) => faultsIn(inner, `${path}.${key}`));
}

function faultsInClosure({ __closure, __initData }, path: string) {
  const body = __initData.code.split('this.__closure;').at(-1);
  return Object.entries(__closure).flatMap(([name, held]) => {
    // A closure is copied where the worklet is written, so what is defined further down is lost.
    if (held === undefined) return [`${path} > ${name}`];
    const isOnlyScheduled = count(`(?<![.\\w])${name}\\b`, body) === count(`scheduleOnRN\\(${name}\\b`, body);
    return isOnlyScheduled ? [] : faultsIn(held, `${path} > ${name}`);
  });
}

const updatersShown = () =>
  screen.UNSAFE_root.findAll(() => true)
    .flatMap(({ props }) => [props.style, props.animatedProps].flat())
    .flatMap((animated) => animated?.initial?.updater ?? []);

test('the gesture and the animated styles call only worklets', async () => {
  await editFlat();
  await press(/^North/, 'switch');
  const withDial = updatersShown();
  await press('Done');
  const touch = fingers();
  await touch.down(onScreen(OUTER_WALLS[0]));
  await touch.move({ x: 90, y: 90 });
  await eventually(() => expect(screen.UNSAFE_root.findAll(({ props }) => props.animatedProps)).not.toEqual([]));
  const callbacks = Object.entries((getByGestureTestId('plan') as any).handlers).filter(([name]) => /^on/.test(name));
  const styles = [...withDial, ...updatersShown()];
  await touch.up();

  expect(callbacks.map(([name]) => name)).toContain('onTouchesMove');
  expect(styles.some(({ __closure }: any) => 'seenThrough' in __closure)).toBe(true);
  expect(callbacks.flatMap(([name, callback]) => faultsIn(callback, name))).toEqual([]);
  expect(styles.flatMap((style) => faultsIn(style, 'style'))).toEqual([]);
});

test('the check finds a plain function however it is reached', () => {
  const plain = () => 1;
  const tools = { plain };
  const inner = () => {
    'worklet';
    return plain();
  };
  const outer = () => {
    'worklet';
    scheduleOnRN(plain);
    return inner() + tools.plain() + later();
  };
  const later = () => 1;
  expect(faultsIn(outer, 'outer')).toEqual(['outer > inner > plain', 'outer > tools.plain', 'outer > later']);
});
