import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { DetailReading } from '@/lib/readings/detail-reading';
import { unparted } from '@/lib/readings/shares';
import { spoken } from '@/lib/readings/wording';
import { TILES } from '@/lib/scene/styles';

import { CodeTile } from './CodeTile';
import { PickableRow, type Picking } from './PickableRow';
import { ShareBar } from './ShareBar';

export const DetailRow = memo(function DetailRow({
  detail,
  ...picking
}: Picking & { detail: DetailReading }): ReactElement {
  const { id, number, label, kind, shares, place, brahmasthan } = detail;
  return (
    <PickableRow {...picking} label={spoken(label, kind, place, brahmasthan)} picks={{ kind: 'detail', id }}>
      <View style={styles.head}>
        <CodeTile small code={String(number)} paint={TILES.detail} />
        <Text variant="cardTitle" style={styles.fill}>
          {label}
        </Text>
        {kind && (
          <Text variant="caption" ink="mutedText">
            {kind}
          </Text>
        )}
      </View>
      {shares && <ShareBar shares={shares} main={shares.parts[0].code} />}
      <Text>{unparted(place)}</Text>
      {brahmasthan && <Text ink="mutedText">{brahmasthan}</Text>}
    </PickableRow>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
  fill: { flex: 1, minWidth: 0 },
});
