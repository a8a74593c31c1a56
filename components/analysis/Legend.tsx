import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneLayer } from '@/components/plan/SceneLayer';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLabelWords, useOpenProject } from '@/lib/hooks/use-workspace';
import { legendOf, SWATCH_SIZE } from '@/lib/scene/legend';
import { COLOUR } from '@/lib/scene/styles';
import { LABEL_RADIUS } from '@/lib/theme/measures';

export function Legend(): ReactElement {
  const words = useLabelWords();
  const plan = useOpenProject(({ project }) => project);
  return (
    <Card style={styles.card}>
      {legendOf({ plan, layers: plan.layers, words }).map(({ key, text, shapes }) => (
        <View key={key} style={styles.entry}>
          <View style={styles.swatch}>
            <SceneLayer scene={{ shapes, labels: [] }} viewport={SWATCH_SIZE} />
          </View>
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  swatch: { ...SWATCH_SIZE, borderRadius: LABEL_RADIUS, backgroundColor: COLOUR.paper },
  text: { flex: 1 },
});
