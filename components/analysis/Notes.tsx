import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { LIMITS } from '@/lib/constants/limits';
import { useOpenProject } from '@/lib/hooks/use-workspace';
import { SPACE } from '@/lib/theme/measures';

/** It fills the room that the keyboard leaves, and scrolls inside. Every letter is saved as it is typed. */
export function Notes(): ReactElement {
  const { t } = useTranslation();
  const notes = useOpenProject(({ project }) => project.notes);
  const change = useOpenProject((open) => open.change);
  return (
    <Card style={styles.card}>
      <Field
        multiline
        label={t('analysis.notes')}
        placeholder={t('analysis.notesPlaceholder')}
        maxLength={LIMITS.notesLength}
        value={notes}
        onChangeText={(text) => change({ notes: text.slice(0, LIMITS.notesLength) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, marginHorizontal: SPACE.between, marginBottom: SPACE.between } });
