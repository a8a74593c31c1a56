import type { Files } from '@/lib/platform/files/files.types';
import type { KeyValue } from '@/lib/platform/key-value/key-value.types';

import { createProjectStore } from './create-project-store';
import type { ProjectStore } from './project-store';

/** All that the in-memory store holds: values by key, and by path each file's content, or the URI it was copied from. */
export type Memory = { values: Map<string, string>; files: Map<string, string | Uint8Array> };

const SCHEME = 'memory:';

export function keyValueIn({ values }: Pick<Memory, 'values'>): KeyValue {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    exclusively: (work) => work(),
  };
}

function filesIn({ files }: Memory): Files {
  const pathsUnder = (folder: string): string[] => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    async uriOf(path) {
      if (!files.has(path)) throw new Error(`No file at ${path}`);
      return SCHEME + path;
    },
    copyIn: async (sourceUri, path) => void files.set(path, files.get(sourceUri.replace(SCHEME, '')) ?? sourceUri),
    write: async (path, content) => void files.set(path, content),
    namesIn: async (folder) => [...new Set(pathsUnder(folder).map((path) => path.slice(folder.length).split('/')[1]))],
    removeFolder: async (folder) => pathsUnder(folder).forEach((path) => files.delete(path)),
  };
}

/** A ProjectStore for tests, which needs no device. A second store on the same memory is the app after a restart. */
export function createMemoryStore(memory: Memory = { values: new Map(), files: new Map() }): ProjectStore {
  return createProjectStore(keyValueIn(memory), filesIn(memory));
}
