import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/lib/hooks/use-palette';
import { RADIUS, SPACE } from '@/lib/theme/measures';

import { CodeTile } from './CodeTile';

type Props = ComponentProps<typeof CodeTile> & {
  title: string;
  caption: string;
  /** At the right, the first in bold. */
  values: (string | null)[];
  onPress?: () => void;
};

export function ReadingRow({ title, caption, values, onPress, ...tile }: Props): ReactElement {
  const styles = useStyles();
  const shown = values.filter((value) => value !== null);
  const label = [`${tile.code} ${title}`, caption, ...shown].join(', ');
  const content = (
    <>
      <CodeTile {...tile} />
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" ink="mutedText">
          {caption}
        </Text>
      </View>
      <View style={styles.values}>
        {shown.map((value, index) => (
          <Text key={index} variant={index ? 'caption' : 'strong'} ink={index ? 'mutedText' : 'text'}>
            {value}
          </Text>
        ))}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingRight: SPACE.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  words: { flex: 1 },
  values: { alignItems: 'flex-end', maxWidth: '40%' },
}));
