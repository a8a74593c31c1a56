// expo-file-system 57 as its native code behaves, with its own path arithmetic:
// jest.mock('expo-file-system', () => jest.requireActual('@/testing/doubles/file-system'));
import { posix } from 'node:path';

import { Platform } from 'react-native';

import { PathUtilities } from '../../node_modules/expo-file-system/src/pathUtilities';
import { assertRunning, disk, writeToDisk } from './phone-disk';

type Part = string | Entry;

export const FileMode = { ReadOnly: 'r' };

const uriOf = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

abstract class Entry {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = PathUtilities.join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
    if (!this.uri.startsWith('file:///')) throw new Error(`Not a file URI: ${this.uri}`);
  }

  get path() {
    assertRunning();
    if (Platform.OS === 'android' && /[[\]|^]/.test(this.uri)) throw new Error('Illegal character in path');
    return decodeURIComponent(this.uri.slice('file://'.length)).replace(/\/$/, '');
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(uriOf(posix.dirname(this.path)));
  }

  abstract get exists(): boolean;

  assertExists() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return disk.files.get(this.path)?.length ?? 0;
  }

  bytesSync() {
    this.assertExists();
    return disk.files.get(this.path)!;
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return Buffer.from(this.bytesSync()).toString();
  }

  async base64() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    this.store('');
  }

  /** It reads from its offset, and writes at the end. */
  open(mode = 'rw') {
    this.assertExists();
    const handle = {
      offset: 0,
      readBytes: (length: number) => this.bytesSync().slice(handle.offset, (handle.offset += length)),
      writeBytes: (bytes: Uint8Array) => {
        if (mode === FileMode.ReadOnly) throw new Error('File opened read-only');
        this.store(bytes, this.bytesSync());
      },
      close() {},
    };
    return handle;
  }

  /** iOS appends with a call whose failure is an exception that nothing catches. */
  write(content: string | Uint8Array, { append = false } = {}) {
    const kept = append ? disk.files.get(this.path) : undefined;
    try {
      this.store(content, kept);
    } catch (error) {
      disk.isStopped ||= Platform.OS === 'ios' && kept !== undefined;
      throw error;
    }
  }

  /** Not atomic: a write that does not go through leaves half of the file. */
  private store(content: string | Uint8Array, kept: Uint8Array = new Uint8Array()) {
    const { path } = this;
    if (!this.parentDirectory.exists) throw new Error(`No folder for ${this.uri}`);
    if (Buffer.byteLength(this.name) > 255) throw new Error('File name too long');
    const bytes = new Uint8Array(Buffer.concat([kept, Buffer.from(content)]));
    writeToDisk(`write ${path}`, {
      whole: () => disk.files.set(path, bytes),
      torn: () => disk.files.set(path, bytes.slice(0, bytes.length / 2)),
    });
  }

  async copy(target: File) {
    await Promise.resolve();
    const bytes = this.bytesSync();
    if (target.exists) throw new Error(`${target.uri} already exists`);
    target.write(bytes);
  }

  /** A rename: atomic, and it needs no room. */
  async move(target: File) {
    await Promise.resolve();
    const [bytes, from, to] = [this.bytesSync(), this.path, target.path];
    if (target.exists) throw new Error(`${target.uri} already exists`);
    target.parentDirectory.assertExists();
    writeToDisk(`move to ${to}`, { whole: () => disk.files.set(to, bytes).delete(from), needsRoom: false });
    this.uri = target.uri;
  }

  delete() {
    this.assertExists();
    const { path } = this;
    writeToDisk(`delete ${path}`, { whole: () => disk.files.delete(path), needsRoom: false });
    disk.isFull = false;
  }
}

export class Directory extends Entry {
  constructor(...parts: Part[]) {
    super(...parts);
    this.uri = this.uri.replace(/\/?$/, '/');
  }

  get exists() {
    return disk.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    const { path, parentDirectory } = this;
    if (!path.startsWith(`${disk.container}/`)) throw new Error(`Missing permission for ${this.uri}`);
    if (intermediates) parentDirectory.create({ intermediates, idempotent: true });
    parentDirectory.assertExists();
    writeToDisk(`create ${path}`, { whole: () => disk.folders.add(path) });
  }

  list() {
    this.assertExists();
    const { path } = this;
    const inside = (paths: Iterable<string>) => [...paths].filter((each) => posix.dirname(each) === path).map(uriOf);
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files.keys()).map((uri) => new File(uri)),
    ];
  }

  /** Not atomic: each entry is a write of its own. */
  delete() {
    for (const entry of this.list()) entry.delete();
    const { path } = this;
    writeToDisk(`delete ${path}`, { whole: () => disk.folders.delete(path), needsRoom: false });
  }
}

export class Paths extends PathUtilities {
  static get document() {
    return new Directory(uriOf(`${disk.container}/Documents`));
  }

  static get cache() {
    return new Directory(uriOf(`${disk.container}/Caches`));
  }
}
