import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { UnreadableRecord } from '@/lib/storage/project-store';
import { SPACE } from '@/lib/theme/measures';

import { Thumbnail } from './Thumbnail';

/** As many as fit across the smallest phone. */
const MOST_SHOWN = 3;

type Props = { records: UnreadableRecord[]; isBusy: boolean; onRecover: () => void };

/** Offers back the images whose records are lost. */
export function LostPlans({ records, isBusy, onRecover }: Props): ReactElement {
  const { t } = useTranslation();
  const count = records.length;
  return (
    <Card style={styles.card}>
      <Notice tone="warning" message={t('projects.unreadable.lost', { count })} />
      <View style={styles.pictures}>
        {records.slice(0, MOST_SHOWN).map(({ id, thumbnailUri }) => (
          <Thumbnail key={id} path={thumbnailUri} />
        ))}
      </View>
      <Button label={t('projects.unreadable.recover', { count })} busy={isBusy} onPress={onRecover} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.between }, pictures: { flexDirection: 'row', gap: 8 } });
