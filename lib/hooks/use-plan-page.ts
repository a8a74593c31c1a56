import { useShallow } from 'zustand/shallow';

import type { Size } from '@/lib/geometry/box';

import { useFileUri } from './use-file-uri';
import { useOpenProject } from './use-workspace';

/** The open project's image: its size and, once it is found, where it is. */
export function usePlanPage(): { page: Size; uri: string | undefined; missing: boolean } {
  const page = useOpenProject(
    useShallow(({ project }) => ({ width: project.planWidthPx, height: project.planHeightPx })),
  );
  const { data: uri, isError: missing } = useFileUri(useOpenProject(({ project }) => project.planFileUri));
  return { page, uri, missing };
}
