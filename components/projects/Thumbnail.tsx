import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { useFileUri } from '@/lib/hooks/use-file-uri';
import { themedStyles } from '@/lib/hooks/use-palette';
import { RADIUS } from '@/lib/theme/measures';
import { LIGHT } from '@/lib/theme/palette';

export const THUMBNAIL_SIZE = 60;

export function Thumbnail({ path }: { path: string }): ReactElement {
  const styles = useStyles();
  const { data: uri, isError } = useFileUri(path);
  if (isError) return <IconTile icon="image-off-outline" size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.paper}>
      {/* The disk cache would keep a picture of a plan after its project is deleted. */}
      {uri && (
        <Image source={{ uri }} accessibilityLabel="" contentFit="contain" cachePolicy="memory" style={styles.image} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  paper: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: LIGHT.card,
  },
  image: { flex: 1 },
}));
