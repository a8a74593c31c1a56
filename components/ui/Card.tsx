import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '@/lib/hooks/use-palette';
import { RADIUS, SPACE } from '@/lib/theme/measures';

/** `flush` leaves out the padding, for rows that run from edge to edge. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, flush ? styles.flush : styles.padded, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border, borderRadius: RADIUS.card },
  padded: { padding: SPACE.card },
  flush: { overflow: 'hidden' },
}));
