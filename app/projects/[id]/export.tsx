import type { ReactElement } from 'react';

import { ExportScreen } from '@/components/export/ExportScreen';
import { ReadyOnly } from '@/components/project/ReadyOnly';

export default function ExportRoute(): ReactElement {
  return (
    <ReadyOnly>
      <ExportScreen />
    </ReadyOnly>
  );
}
