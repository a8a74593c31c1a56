import type { TextInput } from 'react-native';

/** A phone ignores this if anything has been typed since. */
export function selectText(input: TextInput, length: number): void {
  input.setSelection(0, length);
}
