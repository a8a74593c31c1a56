import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLabelWords } from '@/lib/hooks/use-workspace';
import type { CentreReading } from '@/lib/readings/centre-reading';
import { spoken } from '@/lib/readings/wording';

import { Contents } from './Contents';
import { PickableRow, type Picking } from './PickableRow';

export function CentreCard({ centre, ...picking }: Picking & { centre: CentreReading }): ReactElement {
  const words = useLabelWords();
  const { extent, contents, remark } = centre;
  return (
    <Card flush>
      <PickableRow
        {...picking}
        label={spoken(words('brahmasthan'), extent, ...contents, remark)}
        picks={{ kind: 'brahmasthan' }}
      >
        <Text variant="heading">{extent}</Text>
        <Contents names={contents} />
        {remark && (
          <Text variant="caption" ink="mutedText" style={styles.remark}>
            {remark}
          </Text>
        )}
      </PickableRow>
    </Card>
  );
}

const styles = StyleSheet.create({ remark: { marginTop: 6 } });
