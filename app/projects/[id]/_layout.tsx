import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveFailure } from '@/components/project/SaveFailure';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { useLoadWorkspace } from '@/lib/hooks/use-load-workspace';
import { WorkspaceContext } from '@/lib/hooks/use-workspace';

export default function ProjectLayout(): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: workspace, error } = useLoadWorkspace(id);

  if (error) {
    const caption = t(`projects.fault.${error.fault}`);
    return <DeadEnd title={t('project.unopened')} caption={caption} onLeave={() => router.dismissTo('/')} />;
  }
  if (!workspace) return null;
  return (
    <WorkspaceContext value={workspace}>
      <ScreenStack />
      <SaveFailure />
    </WorkspaceContext>
  );
}
