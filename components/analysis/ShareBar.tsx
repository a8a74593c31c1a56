import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/lib/hooks/use-palette';
import type { Shares } from '@/lib/readings/shares';

/** The part named `main` is coloured. */
export function ShareBar({ shares, main }: { shares: Shares; main: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="share-bar" style={styles.bar}>
      {shares.parts.map(({ code, percent }) => (
        <View key={code} style={[styles.part, code === main && styles.main, { flex: percent }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', gap: 2, height: 6, marginVertical: 4 },
  part: { borderRadius: 3, backgroundColor: palette.mutedText, opacity: 0.35 },
  main: { backgroundColor: palette.primary, opacity: 1 },
}));
