// Where the two phones' own controls differ.
import { BackHandler, Platform, type KeyboardTypeOptions } from 'react-native';

/** Offers Android's back button to `take`, and leaves the screen only if that gives false. Returns the way to stop. */
export function takeBackButton(take: () => boolean | void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => take() !== false);
  return () => listener.remove();
}

/** Digits with a minus sign, which `decimal-pad` lacks. */
export const SIGNED_KEYPAD: KeyboardTypeOptions = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** For a length or a bearing, which may have letters and marks. Android gives its whole keyboard. */
export const MEASURE_KEYPAD = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** iOS shows one modal at a time and takes a moment to remove it; `onDismiss` says when it has. */
export const MODAL_CLOSES_LATE = Platform.OS === 'ios';

/**
 * When the system takes the fingers, iOS leaves a manual gesture running. Android is then part of the way through
 * ending it, and can crash if it is ended again.
 */
export const GESTURE_OUTLIVES_CANCEL = Platform.OS === 'ios';
