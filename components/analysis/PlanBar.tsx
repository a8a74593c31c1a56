import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { LayerToggles } from './LayerToggles';

/** Without `onHidden` the plan cannot be hidden. */
type Props = { hidden: boolean; onHidden?: (hidden: boolean) => void };

/** Between the plan and the lists: the layers, and the way to give the lists the plan's room and take it back. */
export function PlanBar({ hidden, onHidden }: Props): ReactElement {
  const { t } = useTranslation();
  if (hidden) {
    return (
      <Touchable label={t('analysis.showPlan')} onPress={() => onHidden?.(false)} style={styles.button}>
        <Icon name="chevron-double-down" ink="primary" />
        <Text variant="strong" ink="primary">
          {t('analysis.showPlan')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.bar}>
      <LayerToggles />
      {onHidden && (
        <Touchable label={t('analysis.hidePlan')} onPress={() => onHidden(true)} style={styles.button}>
          <Icon name="chevron-double-up" size={22} ink="mutedText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingRight: 4 },
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
