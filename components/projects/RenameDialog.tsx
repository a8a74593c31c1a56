import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { TextPrompt } from '@/components/ui/TextPrompt';
import { LIMITS } from '@/lib/constants/limits';
import { useRenameProject } from '@/lib/hooks/use-projects';
import type { ProjectSummary } from '@/lib/storage/project-store';
import { projectNameSchema } from '@/lib/validations/project-name';

/** It stays open if the save fails, so the typed name is not lost. */
export function RenameDialog({ project, onClose }: { project: ProjectSummary; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, error } = useRenameProject();
  return (
    <TextPrompt
      title={t('projects.rename.title')}
      field={{ label: t('projects.rename.field'), maxLength: LIMITS.nameLength }}
      initial={project.name}
      schema={projectNameSchema}
      onSubmit={(name) =>
        name === project.name ? onClose() : mutate({ id: project.id, name }, { onSuccess: onClose })
      }
      onCancel={onClose}
    >
      {error && <Notice tone="danger" message={t(`projects.fault.${error.fault}`)} />}
    </TextPrompt>
  );
}
