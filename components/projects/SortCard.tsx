import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PROJECT_ORDERS, type ProjectOrder } from '@/lib/projects/arrange-projects';
import { SPACE } from '@/lib/theme/measures';

type Props = { value: ProjectOrder; onChange: (order: ProjectOrder) => void };

export function SortCard({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const chosenName = t(`projects.sort.${value}`);
  const choices = PROJECT_ORDERS.map((order) => ({
    label: t(`projects.sort.${order}`),
    chosen: order === value,
    onChoose: () => onChange(order),
  }));
  return (
    <Card flush>
      <Touchable
        label={t('projects.sort.chosen', { order: chosenName })}
        onPress={() => setChoosing(true)}
        style={styles.row}
      >
        <IconTile icon="sort-variant" />
        <View style={styles.words}>
          <Text variant="caption" ink="mutedText">
            {t('projects.sort.label')}
          </Text>
          <Text variant="strong">{chosenName}</Text>
        </View>
        <Icon name="chevron-down" ink="mutedText" />
      </Touchable>
      {isChoosing && (
        <ChoiceSheet title={t('projects.sort.label')} choices={choices} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SPACE.card, paddingVertical: 10 },
  words: { flex: 1 },
});
