// What the phone itself does to the app.
import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { fire, WINDOW } from './launch';

export const isAndroid = Platform.OS === 'android';

export const nativeViews = (name: string) => screen.UNSAFE_root.findAll(({ type }) => type === name);

export const openModals = () => nativeViews('RCTModalHostView');

/** iOS says when a modal that was hidden has gone. */
export async function letModalGo() {
  for (const modal of openModals().filter(({ props }) => !props.visible)) await fire(modal, 'dismiss');
}

/** Android gives the press to a modal's own window if there is one. Resolves to whether it closed the app. */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockClear();
  const modal = openModals().at(-1);
  if (modal) await fire(modal, 'requestClose');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  return exit.mock.calls.length > 0;
}

const appStateListeners = new Set<(state: string) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_, listener: any) => {
  appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
});

/** The app gets no timers from here on, and may be stopped as soon as its promises have run. */
export const goToBackground = () => act(async () => appStateListeners.forEach((listener) => listener('background')));

export function showKeyboard(height: number) {
  const endCoordinates = { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height };
  const names = isAndroid ? ['keyboardDidShow'] : ['keyboardWillShow', 'keyboardDidShow'];
  return act(async () => names.forEach((name) => DeviceEventEmitter.emit(name, { endCoordinates })));
}
