import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useDeleteProject } from '@/lib/hooks/use-projects';

type Props = { id: string; title: string; message: string; onClose: () => void };

export function DeleteDialog({ id, onClose, ...words }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, isError } = useDeleteProject();
  return (
    <Dialog
      {...words}
      destructive
      confirmLabel={t('common.delete')}
      onConfirm={() => mutate(id, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {isError && <Notice tone="danger" message={t('projects.delete.failed')} />}
    </Dialog>
  );
}
