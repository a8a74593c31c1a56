import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACE } from '@/lib/theme/measures';

import { THUMBNAIL_SIZE } from './Thumbnail';

const NAME_WIDTHS = ['70%', '50%', '60%'] as const;

export function LoadingCards(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {NAME_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          <View style={styles.lines}>
            <Skeleton width={width} height={14} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.between },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 10 },
});
