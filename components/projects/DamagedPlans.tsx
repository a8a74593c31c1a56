import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { UnreadableRecord } from '@/lib/storage/project-store';
import { SPACE } from '@/lib/theme/measures';

import { DeleteDialog } from './DeleteDialog';
import { Thumbnail } from './Thumbnail';

/** More would push the whole plans off the screen. The next takes the place of one that is deleted. */
const MOST_SHOWN = 3;

/** Each is shown by what is left of it, so that the user knows what a deletion would remove. */
export function DamagedPlans({ records }: { records: UnreadableRecord[] }): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState<{ id: string; name: string }>();
  return (
    <Card style={styles.card}>
      <Notice tone="warning" message={t('projects.unreadable.damaged', { count: records.length })} />
      {records.slice(0, MOST_SHOWN).map(({ id, name = t('projects.unreadable.unnamed'), thumbnailUri }) => (
        <View key={id} style={styles.row}>
          <Thumbnail path={thumbnailUri} />
          <Text variant="cardTitle" style={styles.name}>
            {name}
          </Text>
          <IconButton
            icon="trash-can-outline"
            label={t('projects.unreadable.remove', { name })}
            onPress={() => setDeleting({ id, name })}
          />
        </View>
      ))}
      {deleting && (
        <DeleteDialog
          id={deleting.id}
          title={t('projects.unreadable.removeTitle')}
          message={t('projects.unreadable.removeMessage', { name: deleting.name })}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.between },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
