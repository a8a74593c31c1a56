import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToggleChip } from '@/components/ui/ToggleChip';
import { useOpenProject } from '@/lib/hooks/use-workspace';

const LAYERS = ['directions', 'padas', 'brahmasthan'] as const;

export function LayerToggles(): ReactElement {
  const { t } = useTranslation();
  const layers = useOpenProject(({ project }) => project.layers);
  const change = useOpenProject((open) => open.change);
  return (
    <View role="group" aria-label={t('analysis.layers.title')} style={styles.row}>
      {LAYERS.map((layer) => {
        const label = t(`analysis.layers.${layer}`);
        const toggle = (on: boolean): void => change({ layers: { ...layers, [layer]: on } });
        return (
          <ToggleChip
            key={layer}
            label={label}
            caption={label}
            on={layers[layer]}
            onChange={toggle}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 4 },
});
