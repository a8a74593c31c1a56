import { control, eventually, fire, INSETS, launch, press, shown, WINDOW } from './launch';

import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { RiseIn } from '@/components/ui/RiseIn';
import { files } from '@/lib/platform/files/files';
import { File } from '@/testing/doubles/file-system';
import { disk } from '@/testing/doubles/phone-disk';

import { dragOnPlan, fingers, onScreen, settledCamera } from './fingers';
import { editFlat, openEditor, OUTER_WALLS, storedFlat, storeFlat } from './flat';
import { goToBackground, isAndroid, letModalGo, nativeViews, openModals, pressBack, showKeyboard } from './system';

const onAndroid = isAndroid ? test : () => undefined;
const onIos = isAndroid ? () => undefined : test;

const [CORNER] = OUTER_WALLS;
const MOVED = { x: expect.closeTo(90), y: expect.closeTo(70) };
const moveCorner = () => dragOnPlan(CORNER, { x: 90, y: 70 });

const hostOf = (component) => component.find(({ type }) => typeof type === 'string');
const styleOf = (component) => StyleSheet.flatten(hostOf(component).props.style);

async function openSheet() {
  await storeFlat();
  await launch();
  await press('Actions for Flat');
}

describe('fingers', () => {
  test('a pinch that begins on a point zooms about itself, and neither moves the point nor adds one', async () => {
    await editFlat();
    const [{ x, y }, { zoom }] = [onScreen(CORNER), settledCamera()];
    const touch = fingers();
    await touch.down({ x, y });
    await touch.down({ x: x + 40, y });
    await touch.move({ x, y }, { x: x + 80, y });
    await touch.up();
    expect(settledCamera().zoom).toBeCloseTo(2 * zoom);
    expect(onScreen(CORNER)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    expect((await storedFlat()).points).toEqual(OUTER_WALLS);
  });

  test('when the system takes a finger, a drag is undone, a pan is kept, and the next touch works', async () => {
    await editFlat();
    const drag = fingers();
    await drag.down(onScreen(CORNER));
    await drag.move(onScreen({ x: 120, y: 120 }));
    await drag.cancel();
    expect((await storedFlat()).points).toEqual(OUTER_WALLS);

    const { x } = settledCamera();
    const pan = fingers();
    await pan.down({ x: 200, y: 200 });
    await pan.move({ x: 230, y: 200 });
    await pan.cancel();
    expect(settledCamera().x).toBeCloseTo(x + 30);

    await moveCorner();
    expect((await storedFlat()).points[0]).toEqual(MOVED);
  });

  test('a finger whose lifting was never reported does not turn the next drag into a pinch', async () => {
    await editFlat();
    await fingers().down({ x: 200, y: 200 });
    await moveCorner();
    expect((await storedFlat()).points[0]).toEqual(MOVED);
  });

  test('a screen reader can turn the north dial', async () => {
    await editFlat();
    await press(/^North/, 'switch');
    await fire(await control('North dial', 'adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await control('North 359.0°', 'switch');
  });

  test('a screen reader is told why a value was refused', async () => {
    await editFlat();
    await press(/^North/, 'switch');
    await fire(screen.getByLabelText('North angle'), 'changeText', 'east');
    await press('Done');
    await eventually(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Type degrees, such as 17.5.'),
    );
  });

  onIos('a swipe to the right never leaves a screen that shows the plan', async () => {
    await editFlat();
    await press('Analysis');
    await control('Export');
    // The list, the project, its Editor and its Analysis. The first screen of a stack has nothing to go back to.
    const [, project, , analysis] = nativeViews('RNSScreen').map(({ props }) => props.gestureEnabled);
    expect([project, analysis]).toEqual([false, false]);
  });
});

describe('sheets and dialogs', () => {
  onAndroid('back closes a sheet, then a dialog, and only then the app', async () => {
    await openSheet();
    expect([await pressBack(), openModals()]).toEqual([false, []]);
    await press('Actions for Flat');
    await press('Delete');
    await shown('Delete this plan?');
    expect([await pressBack(), openModals()]).toEqual([false, []]);
    await control(/^Flat, /);
    expect(await pressBack()).toBe(true);
  });

  onAndroid('back closes the north control, keeping what was typed, before it leaves the Editor', async () => {
    await editFlat();
    await press(/^North/, 'switch');
    await fire(screen.getByLabelText('North angle'), 'changeText', '12');
    await pressBack();
    await control('North 12.0°', 'switch');
    expect(screen.queryByLabelText('North angle')).toBeNull();
    expect(await pressBack()).toBe(false);
    await control(/^Flat, /);
  });

  onAndroid('back leaves Analysis even though the north control is open beneath it', async () => {
    await editFlat();
    await press(/^North/, 'switch');
    await press('Analysis');
    await control('Export');
    await pressBack();
    await control('Done');
  });

  onIos('a choice runs only once its sheet has gone', async () => {
    await openSheet();
    await press('Rename');
    expect(openModals().map(({ props }) => props.visible)).toEqual([false]);
    expect(screen.queryByText('Rename plan')).toBeNull();
    await letModalGo();
    await shown('Rename plan');
    expect(openModals()).toHaveLength(1);
  });

  test('a sheet puts the keyboard away, and a tap beside it closes it', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await openSheet();
    expect(dismiss).toHaveBeenCalled();
    const stage = hostOf(within(openModals()[0]).UNSAFE_getByType(KeyboardAvoidingView));
    // A view that may collapse hands its children to its parent, and then covers the one whose zIndex is negative.
    expect(stage.props.collapsable).toBe(false);
    await fire(stage.children.at(-1), 'press');
    expect(openModals()).toHaveLength(0);
  });
});

describe('saving', () => {
  test('an edit is stored by the time that the app is in the background', async () => {
    await editFlat();
    await moveCorner();
    await goToBackground();
    expect((await storedFlat()).points[0]).toEqual(MOVED);
  });

  test('a failed save says so, and is tried again on going to the background', async () => {
    await editFlat();
    disk.isFull = true;
    await moveCorner();
    await shown(/^Not saved/);
    expect((await storedFlat()).points[0]).toEqual(CORNER);

    disk.isFull = false;
    await goToBackground();
    expect((await storedFlat()).points[0]).toEqual(MOVED);
    expect(screen.queryByText(/^Not saved/)).toBeNull();
  });
});

describe('what cannot be shown', () => {
  test('a plan without its image says so, and can still be edited and read', async () => {
    const { planFileUri } = await storeFlat();
    new File(await files.uriOf(planFileUri)).delete();
    await launch();
    await openEditor();
    await shown(/image is missing/);
    await moveCorner();
    expect((await storedFlat()).points[0]).toEqual(MOVED);
    await press('Analysis');
    await shown('Legend');
  });

  test('a link to a deleted project leads to the list', async () => {
    await launch('/projects/gone/analysis');
    await shown('This plan has been deleted.');
    await press('Back to plans');
    await shown('No plans yet');
  });
});

describe('a screen that crashes', () => {
  function crash(path, name) {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    return jest.spyOn(jest.requireActual(`@/components/${path}/${name}`), name).mockImplementation(() => {
      throw new Error('Broken');
    });
  }
  async function expectWayBack() {
    await shown('This screen stopped working');
    await press('Back to plans');
    await control(/^Flat, /);
    expect(nativeViews('RNSScreen')).toHaveLength(1);
  }

  test.each([
    ['Settings', 'settings', 'SettingsScreen', ['Settings']],
    ['the project’s layout', 'project', 'SaveFailure', [/^Flat, /]],
    ['Export, deep in the project’s stack,', 'export', 'ExportScreen', [/^Flat, /, 'Analysis', 'Export']],
  ])('%s leads back to the list', async (_, path, name, way) => {
    const broken = crash(path, name);
    await storeFlat();
    await launch();
    for (const button of way) await press(button);
    await expectWayBack();
    broken.mockRestore();
  });

  test('Analysis, opened by a link, leads to the list', async () => {
    const broken = crash('analysis', 'AnalysisScreen');
    await launch(`/projects/${(await storeFlat()).id}/analysis`);
    await expectWayBack();
    broken.mockRestore();
  });

  test('the list itself is tried again', async () => {
    const broken = crash('projects', 'ProjectsScreen');
    await storeFlat();
    await launch();
    broken.mockRestore();
    await expectWayBack();
  });
});

describe('the system’s bars and keyboard', () => {
  const { top, right, bottom, left } = INSETS;
  const frontPage = () => screen.UNSAFE_getAllByType(Page).at(-1);
  const insideOf = (page) => styleOf(hostOf(page).children[0]);

  test('every screen keeps clear of the bars', async () => {
    await storeFlat();
    await launch();
    for (const button of ['Settings', 'Back', 'New plan', 'Back', /^Flat, /, 'Analysis', 'Export']) {
      await press(button);
      await control(button === 'Back' ? 'Settings' : 'Back');
      const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
      expect(insideOf(frontPage())).toMatchObject(clear);
    }
  });

  test('a sheet and a dialog keep clear of the bars', async () => {
    await openSheet();
    expect(styleOf(within(openModals()[0]).UNSAFE_getByType(RiseIn)).paddingBottom).toBeGreaterThan(bottom);
    await press('Rename');
    await letModalGo();
    const { marginTop, marginBottom } = styleOf(within(openModals()[0]).UNSAFE_getByType(Card));
    expect([marginTop > top, marginBottom > bottom]).toEqual([true, true]);
  });

  async function keyboardRoomIn(component) {
    const stage = hostOf(within(component).UNSAFE_getByType(KeyboardAvoidingView));
    await fire(stage, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...WINDOW } } });
    await showKeyboard(300);
    return styleOf(stage).paddingBottom;
  }

  test('a dialog ends just above the keyboard', async () => {
    await openSheet();
    await press('Rename');
    await letModalGo();
    const [modal] = openModals();
    expect((await keyboardRoomIn(modal)) + styleOf(within(modal).UNSAFE_getByType(Card)).marginBottom).toBe(308);
  });

  test('a screen ends just where the keyboard begins', async () => {
    await editFlat();
    expect((await keyboardRoomIn(frontPage())) + insideOf(frontPage()).paddingBottom).toBe(300);
  });
});
