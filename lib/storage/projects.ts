import { files } from '@/lib/platform/files/files';
import { keyValue } from '@/lib/platform/key-value/key-value';

import { createProjectStore } from './create-project-store';
import type { ProjectStore } from './project-store';

export const projects: ProjectStore = createProjectStore(keyValue, files);
