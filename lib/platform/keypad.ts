import { Platform, type KeyboardTypeOptions } from 'react-native';

/** Digits with a minus sign, which `decimal-pad` lacks. */
export const SIGNED_KEYPAD: KeyboardTypeOptions = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** For a length or a bearing, which may have letters and marks. Android gives its whole keyboard. */
export const MEASURE_KEYPAD = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
