import type { ReactElement } from 'react';

import { ProjectsScreen } from '@/components/projects/ProjectsScreen';

export default function ProjectsRoute(): ReactElement {
  return <ProjectsScreen />;
}
