import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/measures';
import type { Tone } from '@/lib/theme/palette';

type Props = { icon: IconName; tone?: Tone; title: string; description: string; children?: ReactNode };

/** One row of Settings, with its control, if any, underneath. */
export function Topic({ icon, tone, title, description, children }: Props): ReactElement {
  return (
    <View style={styles.topic}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="cardTitle">{title}</Text>
          <Text ink="mutedText">{description}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { padding: SPACE.card, gap: SPACE.between },
  row: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
});
