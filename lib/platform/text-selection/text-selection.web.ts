import type { selectText as onPhone } from './text-selection';

export const selectText: typeof onPhone = (input, length) =>
  (input as unknown as HTMLInputElement).setSelectionRange(0, length);
