import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { themedStyles } from '@/lib/hooks/use-palette';
import { RADIUS } from '@/lib/theme/measures';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon?: IconName;
  /** The words on it. */
  caption?: string;
  on: boolean;
  onChange: (on: boolean) => void;
  /** A radio is one of a group, and is turned off only by choosing another. */
  role?: 'switch' | 'radio';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ToggleChip({ icon, caption, on, onChange, role = 'switch', style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const ink = on ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.chip, on && styles.on, style]}
      {...rest}
    >
      {icon && <Icon name={icon} ink={ink} />}
      {caption !== undefined && (
        <Text variant="strong" ink={ink} style={styles.caption}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 7,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.primary, backgroundColor: palette.tint.primary },
  caption: { flexShrink: 1, textAlign: 'center' },
}));
