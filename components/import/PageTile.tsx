import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePageThumbnail } from '@/lib/hooks/use-import-thumbnail';
import { themedStyles, usePalette } from '@/lib/hooks/use-palette';
import type { PdfPages } from '@/lib/platform/pdf-pages/pdf-pages.types';

type Props = {
  pdf: PdfPages;
  page: number;
  width: number;
  height: number;
  isInView: boolean;
  onChoose: (page: number) => void;
};

/** It can be chosen before its picture has come. */
export const PageTile = memo(function PageTile({ pdf, page, width, height, isInView, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { uri, hasFailed } = usePageThumbnail(pdf, page, isInView);
  const label = t('import.pages.page', { page });
  return (
    <Touchable label={label} onPress={() => onChoose(page)}>
      <Card flush style={{ width, height }}>
        <View style={styles.picture} aria-hidden>
          {uri ? (
            <Image
              source={uri}
              contentFit="contain"
              cachePolicy="none"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : hasFailed ? (
            <Icon name="file-outline" size={28} ink="mutedText" />
          ) : (
            <ActivityIndicator color={palette.mutedText} />
          )}
        </View>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.fill },
  label: { textAlign: 'center', paddingVertical: 8 },
}));
