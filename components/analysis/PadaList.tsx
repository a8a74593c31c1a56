import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { Text } from '@/components/ui/Text';
import type { PadaReading, Readings } from '@/lib/readings/readings';
import type { PadaCode } from '@/lib/vastu/names';

import { PadaCard } from './PadaCard';
import { ReadingList } from './ReadingList';
import { ReadingRow } from './ReadingRow';

type Select = (pada: PadaCode | null) => void;
type Props = { readings: Readings; selected: PadaCode | null; onSelect: Select };

const PadaRow = memo(function PadaRow({ pada, onSelect }: { pada: PadaReading; onSelect: Select }): ReactElement {
  const { code, side, name, bearings, doors, area, share } = pada;
  return (
    <ReadingRow
      code={code}
      side={side}
      title={name}
      caption={[bearings, ...doors].join(' · ')}
      values={[area, share]}
      onPress={() => onSelect(code)}
    />
  );
});

/** The selected row opens into its card, which is brought to the top so that Next stays under the thumb. */
export function PadaList({ readings, selected, onSelect }: Props): ReactElement {
  const list = useRef<ScrollView>(null);
  const rows = useRef<View>(null);
  const card = useRef<View>(null);
  const showCard = (): void => {
    if (rows.current)
      card.current?.measureLayout(rows.current, (_x, y) => list.current?.scrollTo({ y, animated: false }));
  };
  useLayoutEffect(showCard, [selected]);

  return (
    <ReadingList ref={list} onContentSizeChange={showCard}>
      <View ref={rows} collapsable={false} style={styles.rows}>
        <Text variant="caption" ink="mutedText">
          {readings.method}
        </Text>
        {readings.padas.flatMap((pada, index, all) => [
          pada.side !== all[index - 1]?.side && <GroupHeading key={pada.side}>{pada.sideName}</GroupHeading>,
          // One key for every pada's card, so that a screen reader's focus stays on Next.
          pada.code === selected ? (
            <View key="card" ref={card} collapsable={false}>
              <PadaCard pada={pada} onSelect={onSelect} />
            </View>
          ) : (
            <PadaRow key={pada.code} pada={pada} onSelect={onSelect} />
          ),
        ])}
      </View>
      {selected && <View style={styles.runOut} />}
    </ReadingList>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  // Lets the last card reach the top too.
  runOut: { height: 160 },
});
