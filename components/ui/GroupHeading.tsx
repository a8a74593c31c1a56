import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { scriptOf } from '@/lib/theme/typography';

import { Text } from './Text';

/** Small capitals over a group of cards. Spacing would break the line that joins Devanagari's letters. */
export function GroupHeading({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="chip"
      ink="mutedText"
      role="heading"
      style={[styles.heading, scriptOf(children) === 'latin' && styles.spaced]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6, paddingHorizontal: 4 },
  spaced: { letterSpacing: 1, textTransform: 'uppercase' },
});
