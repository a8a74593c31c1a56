import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/lib/hooks/use-palette';
import { haptics } from '@/lib/platform/haptics';
import { RADIUS } from '@/lib/theme/measures';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown below; otherwise it is a choice of one. */
  tabs?: boolean;
  /** For use in a row. On a phone, segments that grow would take the whole row from their neighbours. */
  compact?: boolean;
};

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  tabs,
  compact,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            style={[styles.segment, !compact && styles.growing, chosen && styles.chosen]}
          >
            <Text variant="strong" ink={chosen ? 'text' : 'mutedText'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.input, backgroundColor: palette.fill },
  segment: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.segment,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  growing: { flexGrow: 1 },
  chosen: { backgroundColor: palette.card, borderColor: palette.border },
  label: { textAlign: 'center' },
}));
