import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ProjectSummary } from '@/lib/storage/project-store';
import { showsSomething } from '@/lib/text/invisible-text';
import { SPACE } from '@/lib/theme/measures';

import { Thumbnail } from './Thumbnail';

type Props = { project: ProjectSummary; onActions: (project: ProjectSummary) => void };

const dates = new Intl.DateTimeFormat('en-IN', { day: 'numeric', month: 'short', year: 'numeric' });

export const ProjectCard = memo(function ProjectCard({ project, onActions }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, status } = project;
  // The first release let a name be invisible.
  const name = showsSomething(project.name) ? project.name : t('import.naming.untitled');
  const date = dates.format(new Date(project.updatedAt));
  return (
    <Card flush style={styles.card}>
      <Touchable
        label={t('projects.card.label', { name, date, status: t(`common.${status}`) })}
        onPress={() => router.navigate(`/projects/${id}`)}
        style={styles.open}
      >
        <Thumbnail path={project.thumbnailUri} />
        <View style={styles.words}>
          {/* Whole, since versions of a plan often differ only at the end. */}
          <Text variant="cardTitle">{name}</Text>
          <View style={styles.facts}>
            <StatusChip status={status} />
            <Text variant="caption" ink="mutedText">
              {date}
            </Text>
          </View>
        </View>
      </Touchable>
      <Touchable label={t('projects.card.actions', { name })} onPress={() => onActions(project)} style={styles.more}>
        <Icon name="dots-vertical" ink="mutedText" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACE.card, paddingRight: 0 },
  words: { flex: 1, gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  more: { alignItems: 'center', justifyContent: 'center' },
});
