// Both pickers. Queue what the user does in `media.picks`.
// jest.mock('expo-image-picker', () => jest.requireActual('@/testing/doubles/pickers')), and expo-document-picker.
import { posix } from 'node:path';

import { Platform } from 'react-native';

import { Directory, File } from './file-system';
import { disk } from './phone-disk';
import { media, newCacheFile } from './phone-media';

async function nextPick() {
  if (media.isPickerOpen) throw new Error('Different document picking in progress.');
  if (!media.picks.length) throw new Error('The test has queued no pick.');
  media.isPickerOpen = true;
  const pick = await media.picks.shift();
  media.isPickerOpen = false;
  if (pick instanceof Error) throw pick;
  return pick;
}

const CANCELLED = { canceled: true, assets: null };

/** Whatever the photo is, it is called a JPEG, and its stated size is wrong. */
export async function launchImageLibraryAsync({ quality }: { quality?: number }) {
  if (quality !== 1) throw new Error('Below quality 1, the picker decodes the photo at full size and compresses it.');
  const pick = await nextPick();
  if (!pick) return CANCELLED;
  const copy = newCacheFile('ImagePicker', '.jpeg');
  copy.write(pick.buffer);
  const asset = { uri: copy.uri, fileName: pick.name, fileSize: 1, mimeType: 'image/jpeg', width: 0, height: 0 };
  return { canceled: false, assets: [asset] };
}

/** The copy keeps the file's extension. iOS first makes one of its own, which it never removes. */
export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  const pick = await nextPick();
  if (!pick) return CANCELLED;
  const name = pick.name ?? 'document';
  let uri = 'content://documents/1';
  if (Platform.OS === 'ios') {
    const inbox = new Directory(`file://${disk.container}/tmp/Inbox`);
    disk.folders.add(inbox.path);
    const own = new File(inbox, name);
    own.write(pick.buffer);
    uri = own.uri;
  }
  if (copyToCacheDirectory) {
    const copy = newCacheFile('DocumentPicker', posix.extname(name));
    copy.write(pick.buffer);
    uri = copy.uri;
  }
  return { canceled: false, assets: [{ uri, name, size: undefined, mimeType: 'application/octet-stream' }] };
}
