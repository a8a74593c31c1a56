import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACE } from '@/lib/theme/measures';

/** The scrolling body of a tab. A keyboard can reach it, so that a list with no buttons still scrolls. */
export function ReadingList(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView tabIndex={0} contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SPACE.between, paddingBottom: SPACE.gutter },
});
