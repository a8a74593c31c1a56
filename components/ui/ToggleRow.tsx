import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/lib/theme/measures';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; value: boolean; onChange: (value: boolean) => void };

/** A row of a flush card. The whole row is the switch. */
export function ToggleRow({ icon, label, value, onChange }: Props): ReactElement {
  return (
    <Touchable role="switch" aria-checked={value} label={label} onPress={() => onChange(!value)} style={styles.row}>
      <IconTile icon={icon} tone={value ? 'primary' : undefined} />
      <Text variant="cardTitle" style={styles.label}>
        {label}
      </Text>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={44}
        ink={value ? 'primary' : 'mutedText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SPACE.card, paddingVertical: 6 },
  label: { flex: 1 },
});
