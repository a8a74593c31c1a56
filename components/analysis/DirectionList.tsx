import type { ReactElement } from 'react';

import type { DirectionReading } from '@/lib/readings/readings';

import { ReadingList } from './ReadingList';
import { ReadingRow } from './ReadingRow';

export function DirectionList({ directions }: { directions: DirectionReading[] }): ReactElement {
  return (
    <ReadingList>
      {directions.map(({ code, name, bearings, area, share }) => (
        <ReadingRow key={code} code={code} title={name} caption={bearings} values={[area, share]} />
      ))}
    </ReadingList>
  );
}
