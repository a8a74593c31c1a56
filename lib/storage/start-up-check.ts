import type { Files } from '@/lib/platform/files/files.types';

import { bestEffort } from './best-effort';
import { Catalogue } from './catalogue';
import { findPlanFile, idsWithFiles, ownerOf, projectFolder, removeFilesOf } from './project-files';
import type { Records } from './records';

/**
 * Finishes with a folder that was being filled or deleted when the app stopped. No other is ever removed unasked:
 * a phone can reset its key store by itself, so the lack of a record proves nothing.
 */
async function settleLooseFolder(records: Records, files: Files, folder: string): Promise<void> {
  const id = ownerOf(folder);
  const owner = await records.read(id);
  if (folder === projectFolder(id)) {
    if (owner === 'not-found') await removeFilesOf(files, id);
  } else if (typeof owner === 'object' && !owner.exports.some(({ fileUri }) => fileUri.startsWith(`${folder}/`))) {
    await files.removeFolder(folder);
  }
  await records.unmarkLoose(folder);
}

/** Checks every record, tidies whatever an interrupted write left behind, and finds images that have lost theirs. */
export async function checkAtStartUp(records: Records, files: Files): Promise<Catalogue> {
  const [{ ids, looseFolders }, indexed] = await Promise.all([records.survey(), records.readIndex()]);
  for (const folder of looseFolders) await bestEffort(() => settleLooseFolder(records, files, folder));

  const catalogue = new Catalogue();
  let failedReads = 0;
  await Promise.all(
    [...ids].map(async (id) => {
      const found = await records.read(id).catch(() => {
        // One row may be beyond reading. If several are, and all of them, the fault is the key store's.
        if (++failedReads === ids.size && failedReads > 1) throw new Error('No record could be read.');
        return 'corrupt' as const;
      });
      if (typeof found === 'object') catalogue.note(found.project);
      else if (found !== 'not-found') catalogue.noteUnreadable(id, { reason: found, name: await records.nameIn(id) });
    }),
  );
  for (const id of await idsWithFiles(files)) {
    if (ids.has(id) || looseFolders.includes(projectFolder(id))) continue;
    const planFileUri = await findPlanFile(files, id);
    if (planFileUri || indexed.includes(id)) catalogue.noteUnreadable(id, { reason: 'missing', planFileUri });
  }

  const listed = new Set(catalogue.ids());
  if (indexed.length !== listed.size || indexed.some((id) => !listed.has(id))) await records.writeIndex([...listed]);
  return catalogue;
}
