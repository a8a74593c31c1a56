import { z } from 'zod';

import type { KeyValue } from '@/lib/platform/key-value/key-value.types';

import { bestEffort } from './best-effort';
import { decodeRecord, encodeRecord, nameInText, type Decoded, type ProjectRecord } from './record-format';

const INDEX_KEY = 'vastu:index';
const RECORD_KEY = /^vastu:(?:project|pending):(.+)$/;
const LOOSE_KEY = /^vastu:loose:(\w+\/[a-z\d]\w*)$/;
const looseKey = (folder: string): string => `vastu:loose:${folder}`;
const projectKey = (id: string): string => `vastu:project:${id}`;
const pendingKey = (id: string): string => `vastu:pending:${id}`;

const indexSchema = z.array(z.string());

/** The JSON documents and their index. Calls for one project must not overlap. */
export class Records {
  /** Each save reads its record first, and need not check again what the save before it wrote. */
  private lastWritten?: { text: string; record: ProjectRecord };

  constructor(private readonly keyValue: KeyValue) {}

  async survey(): Promise<{ ids: Set<string>; looseFolders: string[] }> {
    const keys = await this.keyValue.getAllKeys();
    return {
      ids: new Set(keys.flatMap((key) => RECORD_KEY.exec(key)?.[1] ?? [])),
      looseFolders: keys.flatMap((key) => LOOSE_KEY.exec(key)?.[1] ?? []),
    };
  }

  /** The newest valid copy, whose swap it finishes. A pending copy is never the older: it is written first. */
  async read(id: string): Promise<Decoded | 'not-found'> {
    const texts = await Promise.all([this.keyValue.getItem(pendingKey(id)), this.keyValue.getItem(projectKey(id))]);
    const copies = texts.filter((text) => text !== null).map((text) => this.decode(id, text));
    if (copies.includes('too-new')) return 'too-new';
    const newest = copies.find((copy) => typeof copy === 'object');
    if (!newest) return copies.length ? 'corrupt' : 'not-found';
    if (texts[0] !== null) await bestEffort(() => this.swapIn(id, encodeRecord(newest)));
    return newest;
  }

  /** The name in a record that cannot be read, if that much of it is left. */
  async nameIn(id: string): Promise<string | undefined> {
    const text = await this.keyValue.getItem(projectKey(id)).catch(() => null);
    return nameInText(text ?? '');
  }

  /** Resolves once the pending key is written: from then on, `read` finds the new state. */
  async write(record: ProjectRecord): Promise<void> {
    const { id } = record.project;
    const text = encodeRecord(record);
    // What is still pending may be the only copy of the last good state.
    const unswapped = await this.keyValue.getItem(pendingKey(id));
    if (unswapped !== null) throw new Error('An earlier save could not be finished.');
    try {
      await this.keyValue.setItem(pendingKey(id), text);
    } catch (error) {
      // iOS keeps the value of a failed write in memory, and would hand it out.
      await bestEffort(() => this.keyValue.removeItem(pendingKey(id)));
      throw error;
    }
    this.lastWritten = { text, record };
    await bestEffort(() => this.swapIn(id, text));
  }

  /** The older copy goes first, so that stopping half-way cannot bring it back. */
  async remove(id: string): Promise<'removed' | 'needs-flush'> {
    try {
      await this.keyValue.removeItem(projectKey(id));
      await this.keyValue.removeItem(pendingKey(id));
      return 'removed';
    } catch (error) {
      if ((await this.read(id)) !== 'not-found') throw error;
      // On a full disk, iOS drops the record from memory and then fails to write its list of keys.
      return 'needs-flush';
    }
  }

  /** Says that the folder may be removed at the next start, unless a record owns it by then. */
  markLoose(folder: string): Promise<void> {
    return this.keyValue.setItem(looseKey(folder), '1');
  }

  unmarkLoose(folder: string): Promise<void> {
    return bestEffort(() => this.keyValue.removeItem(looseKey(folder)));
  }

  /** The ids that should have a record. A lost or damaged index is rebuilt from the keys, so it reads as empty. */
  async readIndex(): Promise<string[]> {
    try {
      return indexSchema.parse(JSON.parse((await this.keyValue.getItem(INDEX_KEY)) ?? '[]'));
    } catch {
      return [];
    }
  }

  writeIndex(ids: string[]): Promise<void> {
    return bestEffort(() => this.keyValue.setItem(INDEX_KEY, JSON.stringify(ids)));
  }

  /** Makes iOS write its list of keys, which it does only when one comes or goes. The index can be spared. */
  async flush(ids: string[]): Promise<void> {
    await bestEffort(() => this.keyValue.removeItem(INDEX_KEY));
    await this.writeIndex(ids);
  }

  private decode(id: string, text: string): Decoded {
    const last = this.lastWritten;
    return last?.text === text && last.record.project.id === id ? last.record : decodeRecord(id, text);
  }

  private async swapIn(id: string, text: string): Promise<void> {
    await this.keyValue.setItem(projectKey(id), text);
    await this.keyValue.removeItem(pendingKey(id));
  }
}
