import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button do this instead of leaving the screen. Returns the way to give it back. */
export function takeBackButton(action: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    action();
    return true;
  });
  return () => listener.remove();
}
