// Backing up and restoring on this device, from the first tap to what the user is told. None of them rejects.
import { BackupError, type Watcher } from '@/lib/backup/backup-format';
import { makeBackup } from '@/lib/backup/make-backup';
import { restoreBackup, type Restored } from '@/lib/backup/restore-backup';
import { i18n } from '@/lib/i18n';
import { files } from '@/lib/platform/files/files';
import { outbox } from '@/lib/platform/outbox/outbox';
import { pickers } from '@/lib/platform/pickers/pickers';
import { scratch } from '@/lib/platform/scratch/scratch';
import { projects } from '@/lib/storage/projects';

import { autosavesEnded } from './autosave';
import { adoptPreferences, portablePreferences, usePreferences } from './preferences';

export type Verdict = { tone: 'success' | 'warning' | 'danger'; message: string };

const { t } = i18n;

const sentences = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' ');

function failure(error: unknown, otherwise: string): Verdict {
  return { tone: 'danger', message: error instanceof BackupError ? t(`backup.fault.${error.fault}`) : otherwise };
}

/** By the device's own calendar, and in an order that sorts. */
const dayOf = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export async function backUp(watcher: Watcher): Promise<Verdict | null> {
  let failed: string = t('backup.backUp.failed');
  try {
    await autosavesEnded();
    if (!(await projects.list()).projects.length) return { tone: 'warning', message: t('backup.backUp.nothing') };
    // The last backup, or one that a crash cut short, may be taking the room for this one.
    outbox.empty();
    await scratch.sweep();
    const now = new Date();
    const made = await makeBackup({ projects, files, scratch }, portablePreferences(), watcher);
    const { scratchUri, plans, imageless, leftOut } = made;

    failed = t('backup.backUp.notShared');
    const name = t('backup.fileName', { day: dayOf(now) });
    await outbox.send({ scratchUri }, { name, format: 'zip' }).finally(() => scratch.remove(scratchUri));
    usePreferences.setState({ lastBackupAt: now.toISOString() });
    return {
      tone: imageless || leftOut ? 'warning' : 'success',
      message: sentences(
        t('backup.backUp.done', { count: plans }),
        imageless > 0 && t('backup.backUp.imageless', { count: imageless }),
        leftOut > 0 && t('backup.backUp.leftOut', { count: leftOut }),
      ),
    };
  } catch (error) {
    return watcher.signal.aborted ? null : failure(error, failed);
  }
}

function verdictOn({ counts, stopped }: Restored): Verdict {
  const { added, copied, skipped, corrupt, 'too-new': tooNew } = counts;
  const unreadable = corrupt + tooNew;
  return {
    tone: stopped === 'failed' ? 'danger' : stopped || unreadable ? 'warning' : 'success',
    message: sentences(
      t('backup.restore.counts', { added: added + copied, skipped, unreadable }),
      copied > 0 && t('backup.restore.copied', { count: copied }),
      corrupt > 0 && t('backup.restore.corrupt', { count: corrupt }),
      tooNew > 0 && t('backup.restore.tooNew', { count: tooNew }),
      stopped && t(`backup.restore.${stopped}`),
    ),
  };
}

export async function restoreFile(uri: string, watcher: Watcher): Promise<Verdict | null> {
  try {
    const restored = await restoreBackup({ projects, files, scratch }, uri, t('projects.duplicate.suffix'), watcher);
    if (!restored.stopped) adoptPreferences(restored.preferences);
    return verdictOn(restored);
  } catch (error) {
    return watcher.signal.aborted ? null : failure(error, t('backup.restore.unread'));
  }
}

export async function pickAndRestore(watcher: Watcher): Promise<Verdict | null> {
  try {
    await scratch.sweep();
    const file = await pickers.files();
    return file && (await restoreFile(file.uri, watcher).finally(() => scratch.remove(file.uri)));
  } catch (error) {
    return failure(error, t('backup.restore.unread'));
  }
}
