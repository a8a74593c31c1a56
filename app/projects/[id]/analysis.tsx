import type { ReactElement } from 'react';

import { AnalysisScreen } from '@/components/analysis/AnalysisScreen';
import { ReadyOnly } from '@/components/project/ReadyOnly';

export default function AnalysisRoute(): ReactElement {
  return (
    <ReadyOnly>
      <AnalysisScreen />
    </ReadyOnly>
  );
}
