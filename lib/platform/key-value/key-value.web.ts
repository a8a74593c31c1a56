// Not AsyncStorage, which in a browser is localStorage: that reaches the disk up to a minute after it says so.
import { createStore, del, getMany, keys, promisifyRequest, set, type UseStore } from 'idb-keyval';

import type { KeyValue } from './key-value.types';

const MOVED_KEYS = 'moved-from-local-storage';

const database = createStore('vastu-records', 'values');

/**
 * Takes in what the first release stored. Each key is taken only once: a killed browser can undo its removal, and
 * the old value must not then replace later work, or bring back a deleted plan.
 */
async function moveFromLocalStorage(): Promise<void> {
  const old = Object.entries(localStorage).filter(([key]) => key.startsWith('vastu:'));
  if (!old.length) return;
  await database('readwrite', (store) => {
    const reading = store.get(MOVED_KEYS);
    reading.onsuccess = () => {
      const moved = new Set<string>(reading.result);
      for (const [key, value] of old) if (!moved.has(key)) store.put(value, key);
      store.put([...new Set([...moved, ...old.map(([key]) => key)])], MOVED_KEYS);
    };
    return promisifyRequest(store.transaction);
  });
  for (const [key] of old) localStorage.removeItem(key);
}

let moving: Promise<void> | undefined;

const values: UseStore = async (mode, work) => {
  await (moving ??= moveFromLocalStorage()).catch((error: unknown) => {
    moving = undefined;
    throw error;
  });
  return database(mode, work);
};

type Batch = { wanted: string[]; found: Promise<(string | undefined)[]> };

let batch: Batch | undefined;

function newBatch(): Batch {
  const wanted: string[] = [];
  const found = Promise.resolve().then(() => {
    batch = undefined;
    return getMany<string>(wanted, values);
  });
  return { wanted, found };
}

/** Reads that are asked for together share a transaction. With one each, a thousand records take ten seconds. */
async function getItem(key: string): Promise<string | null> {
  const { wanted, found } = (batch ??= newBatch());
  const place = wanted.push(key) - 1;
  return (await found)[place] ?? null;
}

let persistence: Promise<boolean> | undefined;

// A page served over plain HTTP has neither `navigator.storage` nor `navigator.locks`.
export const keyValue: KeyValue = {
  getItem,

  setItem(key, value) {
    // Or a browser that runs short of room may clear the site. Firefox asks the user, so wait for something to keep.
    persistence ??= navigator.storage?.persist();
    return set(key, value, values);
  },

  removeItem: (key) => del(key, values),
  getAllKeys: () => keys<string>(values),
  exclusively: async (work) => navigator.locks?.request('vastu', work) ?? work(),
};
