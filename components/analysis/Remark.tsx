import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A sentence of explanation between cards. */
export function Remark({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" ink="mutedText" style={styles.remark}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ remark: { paddingHorizontal: 4 } });
