import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/lib/hooks/use-palette';
import type { Highlight } from '@/lib/scene/scene-input';
import { SPACE } from '@/lib/theme/measures';

import type { OnPick } from './use-analysis-view';

/** `pickedRef` is given to the highlighted row alone. */
export type Picking = { pickedRef: Ref<View> | null; onPick: OnPick };

type Props = Picking & { label: string; picks: Highlight; children: ReactNode };

/** A row of a flush card, which a tap highlights on the plan, and another lets go. */
export function PickableRow({ label, picks, pickedRef, onPick, children }: Props): ReactElement {
  const styles = useStyles();
  const isPicked = pickedRef !== null;
  return (
    <View ref={pickedRef} collapsable={false} style={[styles.ruled, isPicked && styles.picked]}>
      <Touchable
        label={label}
        aria-pressed={isPicked}
        accessibilityState={{ selected: isPicked }}
        onPress={() => onPick(isPicked ? null : picks)}
        style={styles.row}
      >
        {children}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The first row's rule hides under the card's own border.
  ruled: { marginTop: -1, borderTopWidth: 1, borderColor: palette.border },
  picked: { backgroundColor: palette.tint.info },
  row: { gap: 2, paddingHorizontal: SPACE.card, paddingVertical: 10 },
}));
