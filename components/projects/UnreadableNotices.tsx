import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { UnreadableRecord } from '@/lib/storage/project-store';

import { DeleteDialog } from './DeleteDialog';

/** A damaged plan can be deleted from here. One from a newer release cannot: an update will open it. */
export function UnreadableNotices({ records }: { records: UnreadableRecord[] }): ReactElement {
  const { t } = useTranslation();
  const [removing, setRemoving] = useState<string[]>();
  const damaged = records.filter(({ reason }) => reason !== 'too-new').map(({ id }) => id);
  const tooNewCount = records.length - damaged.length;
  return (
    <>
      {damaged.length > 0 && (
        <Notice tone="warning" message={t('projects.unreadable.damaged', { count: damaged.length })}>
          <IconButton
            icon="trash-can-outline"
            label={t('projects.unreadable.remove', { count: damaged.length })}
            onPress={() => setRemoving(damaged)}
          />
        </Notice>
      )}
      {tooNewCount > 0 && <Notice tone="info" message={t('projects.unreadable.tooNew', { count: tooNewCount })} />}
      {removing && (
        <DeleteDialog
          ids={removing}
          title={t('projects.unreadable.removeTitle', { count: removing.length })}
          message={t('projects.unreadable.removeMessage')}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
