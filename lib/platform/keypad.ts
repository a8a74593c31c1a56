import { Platform, type KeyboardTypeOptions } from 'react-native';

/** Digits with a minus sign, which `decimal-pad` lacks. */
export const SIGNED_KEYPAD: KeyboardTypeOptions = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
