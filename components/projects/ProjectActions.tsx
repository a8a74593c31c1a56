import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, type Choice } from '@/components/ui/ChoiceSheet';
import { useDuplicateProject } from '@/lib/hooks/use-projects';
import { copyName } from '@/lib/projects/copy-name';
import type { ProjectSummary } from '@/lib/storage/project-store';
import { showToast } from '@/lib/stores/toast';

import { DeleteDialog } from './DeleteDialog';
import { RenameDialog } from './RenameDialog';

type Props = {
  /** Whose sheet is open. */
  project?: ProjectSummary;
  all: ProjectSummary[];
  onClose: () => void;
};

/** A project's action sheet, and the dialogs that follow it. */
export function ProjectActions({ project, all, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const duplication = useDuplicateProject();
  const [renaming, setRenaming] = useState<ProjectSummary>();
  const [deleting, setDeleting] = useState<ProjectSummary>();

  function duplicate({ id, name }: ProjectSummary): void {
    const taken = all.map((other) => other.name);
    duplication.mutate(
      { id, name: copyName(name, t('projects.duplicate.suffix'), taken) },
      {
        onSuccess: (copy) => showToast({ tone: 'success', message: t('projects.duplicate.done', { name: copy.name }) }),
        onError: ({ fault }) => showToast({ tone: 'danger', message: t(`projects.fault.${fault}`) }),
      },
    );
  }

  const choicesFor = (chosen: ProjectSummary): Choice[] => [
    { label: t('projects.duplicate.action'), icon: 'content-copy', onChoose: () => duplicate(chosen) },
    { label: t('projects.rename.action'), icon: 'pencil-outline', onChoose: () => setRenaming(chosen) },
    { label: t('common.delete'), icon: 'trash-can-outline', destructive: true, onChoose: () => setDeleting(chosen) },
  ];

  return (
    <>
      {project && <ChoiceSheet title={project.name} choices={choicesFor(project)} onClose={onClose} />}
      {renaming && <RenameDialog project={renaming} onClose={() => setRenaming(undefined)} />}
      {deleting && (
        <DeleteDialog
          id={deleting.id}
          title={t('projects.delete.title')}
          message={t('projects.delete.message', { name: deleting.name })}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}
