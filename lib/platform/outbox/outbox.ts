import { Directory, File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import { removeIfPossible } from '@/lib/platform/scratch/scratch-folder';
import { shareFile } from '@/lib/platform/share/share';

import type { Outbox } from './outbox.types';

/** Android passes a message in a buffer of 1 MB, two bytes to a character, and copies it once. */
const MOST_MESSAGE_CHARACTERS = 200_000;

const folder = (): Directory => new Directory(Paths.cache, 'outbox');

async function place(content: Parameters<Outbox['send']>[0], name: string): Promise<string> {
  folder().create({ intermediates: true, idempotent: true });
  const file = new File(`${Paths.join(folder())}/${encodeURIComponent(name)}`);
  if ('text' in content) file.write(content.text);
  else await new File(content.scratchUri).move(file);
  return file.uri;
}

export const outbox: Outbox = {
  async send(content, file) {
    outbox.empty();
    await place(content, file.name).then(
      (uri) => shareFile(uri, file),
      (error: unknown) => {
        outbox.empty();
        if (!('text' in content) || content.text.length > MOST_MESSAGE_CHARACTERS) throw error;
        // A message needs no room on the disk.
        return Share.share({ title: file.name, message: content.text });
      },
    );
  },

  empty: () => removeIfPossible(folder()),
};
