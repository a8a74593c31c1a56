import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/lib/theme/measures';
import type { Tone } from '@/lib/theme/palette';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  /** Makes the row a button. */
  onPress?: () => void;
  children?: ReactNode;
};

/** One row of Settings, with its control, if any, underneath. */
export function Topic({ icon, tone, title, description, onPress, children }: Props): ReactElement {
  const heading = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        <Text ink="mutedText">{description}</Text>
      </View>
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable label={title} accessibilityHint={description} onPress={onPress} style={styles.row}>
          {heading}
          <View style={styles.chevron}>
            <Icon name="chevron-right" ink="mutedText" />
          </View>
        </Touchable>
      ) : (
        <View style={styles.row}>{heading}</View>
      )}
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: SPACE.card },
  words: { flex: 1, gap: 2 },
  chevron: { alignSelf: 'center' },
  control: { padding: SPACE.card, paddingTop: 0 },
});
