import { newId } from '@/lib/platform/new-id';

import type { ClosingNote } from './closing-note.types';

const PREFIX = 'vastu-closing-note:';

// Of a browser's stores, only localStorage can be written without waiting.
export const closingNote: ClosingNote = {
  onClose(compose) {
    addEventListener('pagehide', () => {
      const note = compose();
      if (note !== null) localStorage.setItem(PREFIX + newId(), note);
    });
  },

  async actOnEach(act) {
    const notes = Object.entries(localStorage).filter(([key]) => key.startsWith(PREFIX));
    await Promise.allSettled(notes.map(([key, note]) => act(note).then(() => localStorage.removeItem(key))));
  },
};
