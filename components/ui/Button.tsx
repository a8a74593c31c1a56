import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles, usePalette } from '@/lib/hooks/use-palette';
import { RADIUS } from '@/lib/theme/measures';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'plain' | 'danger';
  icon?: IconName;
  /** Shows only the icon, in a square; the label is still read aloud. */
  iconOnly?: boolean;
  /** Read aloud after the label. */
  hint?: string;
  disabled?: boolean;
  busy?: boolean;
  /** For a narrow place: smaller words, which may wrap. */
  compact?: boolean;
  tapGroup?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  kind = 'primary',
  icon,
  iconOnly,
  hint,
  disabled,
  busy,
  compact,
  style,
  ...touchable
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const ink = kind === 'plain' ? 'text' : 'onSolid';
  return (
    <Touchable
      label={label}
      {...touchable}
      disabled={disabled || busy}
      aria-busy={busy}
      accessibilityHint={hint}
      style={[styles.button, styles[kind], !iconOnly && (compact ? styles.compact : styles.worded), style]}
    >
      {busy ? <ActivityIndicator color={palette[ink]} aria-hidden /> : icon && <Icon name={icon} ink={ink} />}
      {!iconOnly && (
        <Text variant={compact ? 'strong' : 'button'} ink={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, borderRadius: RADIUS.card },
  worded: { paddingHorizontal: 14, paddingVertical: 6 },
  compact: { paddingHorizontal: 4 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.primary },
  danger: { backgroundColor: palette.danger },
  plain: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
}));
