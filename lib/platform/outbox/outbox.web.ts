import { scratch } from '@/lib/platform/scratch/scratch';
import { blobAt } from '@/lib/platform/scratch/scratch-blobs';
import { shareFile } from '@/lib/platform/share/share';

import type { Outbox } from './outbox.types';

let lastSent = '';

export const outbox: Outbox = {
  async send(content, file) {
    outbox.empty();
    lastSent = URL.createObjectURL('text' in content ? new Blob([content.text]) : await blobAt(content.scratchUri));
    if ('scratchUri' in content) scratch.remove(content.scratchUri);
    await shareFile(lastSent, file);
  },

  empty: () => URL.revokeObjectURL(lastSent),
};
