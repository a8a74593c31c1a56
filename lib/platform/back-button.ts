import { BackHandler, Platform } from 'react-native';

/** Offers Android's back button to `take`, and leaves the screen only if that gives false. Returns the way to stop. */
export function takeBackButton(take: () => boolean | void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => take() !== false);
  return () => listener.remove();
}
