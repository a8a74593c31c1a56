// What the doubles of expo-print, view-shot and expo-sharing have been asked for.
// Each awaits `media.onCall` with its function's name, so that a test can hold it up or fail it.
import type { FilePrintOptions } from 'expo-print';

import { leftoverFiles } from './phone-media';

function freshLog() {
  return {
    printed: [] as FilePrintOptions[],
    /** In pixels, with every line of text that the view held. */
    captured: [] as { width: number; height: number; texts: string[] }[],
    shared: [] as { name: string; mimeType?: string; bytes: Buffer }[],
    isPrinting: false,
    isSheetOpen: false,
  };
}

// Held globally, like the disk, so that it outlives `jest.resetModules()`.
const holder = globalThis as { phoneExports?: ReturnType<typeof freshLog> };
export const exportLog = (holder.phoneExports ??= freshLog());

export function resetExportLog() {
  Object.assign(exportLog, freshLog());
}

/** Every file outside the app's documents but its own fonts. */
export const leftoversBesideFonts = () => leftoverFiles().filter((path) => !path.endsWith('.ttf'));
