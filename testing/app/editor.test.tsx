// What only a phone would show of the Editor and the primitives beneath it.
import { control, fire, launch, press, shown } from './launch';

import { act, screen } from '@testing-library/react-native';
import { StyleSheet, TextInput } from 'react-native';

import { seenThrough } from '@/components/plan/camera-style';
import { CameraLayer } from '@/components/plan/CameraLayer';
import { LabelFace } from '@/components/plan/LabelFace';
import { RiseIn } from '@/components/ui/RiseIn';
import { dependencies, expo } from '@/package.json';

import { fingers, settledCamera, tapPlan, VIEWPORT } from './fingers';
import { editFlat, OUTER_WALLS, storedFlat, storeFlat } from './flat';
import { goToBackground, isAndroid, letModalGo, openModals, pressBack } from './system';

const onAndroid = isAndroid ? test : () => undefined;
const hostOf = (component) => component.find(({ type }) => typeof type === 'string');
const styleOf = (component) => StyleSheet.flatten(hostOf(component).props.style);

describe('when Reanimated loses a value', () => {
  test('which its releases before 4.5.3 do, and Expo must not bring one back', () => {
    expect(dependencies['react-native-reanimated'].localeCompare('4.5.3', 'en', { numeric: true })).not.toBe(-1);
    expect(expo.install.exclude).toContain('react-native-reanimated');
  });

  test('no screen is left blank', async () => {
    await launch();
    const { opacity = 1, transform = [] } = styleOf(screen.UNSAFE_getByType(RiseIn));
    expect([opacity, transform]).toEqual([1, []]);
  });

  test('the plan stays at the camera that touches use, even while two fingers rest on it', async () => {
    await editFlat();
    const fitted = settledCamera();
    const layer = () => screen.UNSAFE_getByType(CameraLayer);
    // What Reanimated last handed to React, which it goes on rendering once the newer value is gone.
    const animated = layer().find(({ instance }) => instance?._syncStylePropsBackToReact).instance;
    await act(async () => animated.setState({ settledProps: seenThrough(fitted, VIEWPORT) }));

    const touch = fingers();
    await touch.down({ x: 100, y: 100 });
    await touch.down({ x: 140, y: 100 });
    await touch.move({ x: 100, y: 100 }, { x: 180, y: 100 });
    await control('Fit to screen');
    expect(settledCamera().zoom).toBeCloseTo(2 * fitted.zoom);
    expect(styleOf(layer())).toMatchObject(seenThrough(settledCamera(), VIEWPORT));
    await touch.up();
  });
});

onAndroid('no label is cut when its font is rounded up to a whole pixel, and its box down', async () => {
  await editFlat();
  const faces = screen.UNSAFE_getAllByType((LabelFace as any).type);
  expect(faces.length).toBeGreaterThan(20);
  for (const face of faces) {
    const { width, fontSize } = face.props;
    // A report's picture draws its labels at any scale, down to about 4 pixels.
    for (const pixels of [4.01 / fontSize, 1, 1.5, 2.625]) {
      const needed = (width / fontSize) * Math.ceil(fontSize * pixels);
      expect(Math.floor(styleOf(face).width * pixels)).toBeGreaterThanOrEqual(needed);
    }
  }
});

test('a prompt takes the focus once its modal is shown, and selects its text once, by itself', async () => {
  const native = Object.assign(TextInput.prototype, { focus: jest.fn(), setSelection: jest.fn() });
  await storeFlat();
  await launch();
  await press('Actions for Flat');
  await press('Rename');
  await letModalGo();
  await shown('Rename plan');
  const input = screen.getByDisplayValue('Flat');
  // Android raises no keyboard for the first, and for the second selects again in the middle of typing.
  expect([input.props.autoFocus, input.props.selectTextOnFocus, native.focus.mock.calls]).toEqual([
    undefined,
    undefined,
    [],
  ]);
  await fire(openModals()[0], 'show');
  expect(native.focus).toHaveBeenCalledTimes(1);
  await fire(input, 'focus');
  await fire(input, 'changeText', '1');
  expect(native.setSelection.mock.calls).toEqual([[0, 4]]);
});

test('a double tap presses nothing that its first half has put under the finger', async () => {
  await editFlat();
  const tapAt = async (name, pageX) => fire(await control(name), 'press', { nativeEvent: { pageX, pageY: 200 } });
  await tapAt('Clear boundary', 100);
  await tapAt('Clear', 104);
  expect((await storedFlat()).points).toEqual(OUTER_WALLS);
  await tapAt('Clear', 200);
  const echo = fingers();
  await echo.down({ x: 203, y: 202 });
  await echo.up();
  await shown('Boundary cleared.');
  expect((await storedFlat()).points).toEqual([]);
});

describe('ways out', () => {
  async function typeNorth(text) {
    await editFlat();
    await press(/^North/, 'switch');
    await fire(screen.getByLabelText('North angle'), 'changeText', text);
  }

  test('a typed north is stored by the time that the app is in the background', async () => {
    await typeNorth("12°30'");
    await goToBackground();
    expect((await storedFlat()).northDeg).toBe(12.5);
  });

  onAndroid('back refuses a north that cannot be read, once', async () => {
    await typeNorth('12x');
    await pressBack();
    await shown('Type degrees, such as 17.5.');
    await pressBack();
    await control('Door', 'radio');
  });

  onAndroid('back does not drop a pin that has no category yet', async () => {
    await editFlat();
    await press('Detail', 'radio');
    await tapPlan({ x: 300, y: 100 });
    await pressBack();
    await shown('Choose what it is, or discard it.');
    await press('Water');
    expect((await storedFlat()).details).toMatchObject([{ category: 'water' }]);
  });
});
