import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/lib/hooks/use-palette';
import { useOpenProject } from '@/lib/hooks/use-workspace';
import { LAYER_HUES } from '@/lib/scene/styles';

const LAYERS = ['directions', 'padas', 'brahmasthan'] as const;

/** Each box has its layer's hue, so that the row is a legend too. */
export function LayerToggles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const layers = useOpenProject(({ project }) => project.layers);
  const change = useOpenProject((open) => open.change);
  return (
    <View role="group" aria-label={t('analysis.layers.title')} style={styles.row}>
      {LAYERS.map((layer) => {
        const [label, on] = [t(`analysis.layers.${layer}`), layers[layer]];
        const toggle = (): void => change({ layers: { ...layers, [layer]: !on } });
        return (
          <Touchable key={layer} role="switch" aria-checked={on} label={label} onPress={toggle} style={styles.toggle}>
            <View style={[styles.box, on ? { backgroundColor: LAYER_HUES[layer] } : styles.empty]}>
              {on && <Icon name="check-bold" size={11} ink="onSolid" />}
            </View>
            <Text variant="caption" ink={on ? 'text' : 'mutedText'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', flex: 1, paddingLeft: 6 },
  toggle: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
  box: { width: 13, height: 13, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  empty: { borderWidth: 1.5, borderColor: palette.mutedText },
}));
