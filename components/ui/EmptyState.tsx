import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/lib/theme/palette';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = { icon: IconName; tone?: Tone; title: string; caption: string; children?: ReactNode };

/** Says why there is nothing to show; `children` are the buttons that lead on. */
export function EmptyState({ icon, tone = 'primary', title, caption, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text variant="heading" role="heading" style={styles.centred}>
        {title}
      </Text>
      <Text ink="mutedText" style={styles.centred}>
        {caption}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10, paddingVertical: 28, paddingHorizontal: 20 },
  centred: { textAlign: 'center' },
});
