import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useOpenProject } from '@/lib/hooks/use-workspace';

/** A link to a screen that needs a closed boundary leads to the Editor while the project is a draft. */
export function ReadyOnly({ children }: { children: ReactElement }): ReactElement {
  const id = useOpenProject(({ project }) => project.id);
  const ready = useOpenProject(({ project }) => project.boundary.closed);
  return ready ? children : <Redirect href={`/projects/${id}`} />;
}
