import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectHeader } from '@/components/project/ProjectHeader';
import { IconButton } from '@/components/ui/IconButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { useEditorState, useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { projectStatus } from '@/lib/projects/project-status';

export function EditorHeader({ mayLeave }: { mayLeave: () => boolean }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const name = useOpenProject(({ project }) => project.name);
  const status = useOpenProject(({ project }) => projectStatus(project));
  const canUndo = useEditorState(editor.canUndo);
  const canRedo = useEditorState(({ history }) => history.future.length > 0);
  return (
    <ProjectHeader title={name} under={<StatusChip status={status} />} mayLeave={mayLeave}>
      <IconButton icon="undo" label={t('editor.undo')} disabled={!canUndo} onPress={editor.undo} />
      <IconButton icon="redo" label={t('editor.redo')} disabled={!canRedo} onPress={editor.redo} />
    </ProjectHeader>
  );
}
