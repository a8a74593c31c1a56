import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLabelWords } from '@/lib/hooks/use-workspace';
import { unparted } from '@/lib/readings/shares';

/** What lies in a zone, or that nothing does. */
export function Contents({ names }: { names: string[] }): ReactElement {
  const words = useLabelWords();
  return (
    <View style={styles.contents}>
      <Text variant="caption" ink="mutedText">
        {words(names.length ? 'contents' : 'reading.nothingMarked')}
      </Text>
      {names.length > 0 && <Text variant="strong">{unparted(names.join(', '))}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ contents: { marginTop: 4 } });
