import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Box, Size } from '@/lib/geometry/box';
import { themedStyles } from '@/lib/hooks/use-palette';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/measures';

/** Smaller than its target, to hide little of the plan. */
const TILE = 32;
const COVERED = (TOUCH_TARGET + TILE) / 2;

export function underRectangleToggle({ height }: Size): Box<'screen'> {
  return { x: 0, y: height - COVERED, width: COVERED, height: COVERED };
}

/** It floats in the plan's bottom left corner. */
export function RectangleToggle({ on, onChange }: { on: boolean; onChange(on: boolean): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      label={t('analysis.wholeRectangle')}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View style={[styles.tile, on && styles.on]}>
        <Icon name="selection" size={18} ink={on ? 'onSolid' : 'text'} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { position: 'absolute', left: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  tile: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.input,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
