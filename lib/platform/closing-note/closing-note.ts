import type { ClosingNote } from './closing-note.types';

// A phone gives an app that is put away the time to finish its writes.
export const closingNote: ClosingNote = { onClose: () => undefined, actOnEach: async () => undefined };
