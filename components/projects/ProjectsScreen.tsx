import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useProjectList } from '@/lib/hooks/use-projects';
import { searchProjects, sortProjects } from '@/lib/projects/arrange-projects';
import type { ProjectSummary } from '@/lib/storage/project-store';
import { choosePreference, usePreferences } from '@/lib/stores/preferences';
import { SPACE } from '@/lib/theme/measures';

import { LoadingCards } from './LoadingCards';
import { ProjectActions } from './ProjectActions';
import { ProjectCard } from './ProjectCard';
import { SearchCard } from './SearchCard';
import { SortCard } from './SortCard';
import { UnreadableNotices } from './UnreadableNotices';

/** Each keystroke may replace every card, so few are drawn out of view until the matches are scrolled. */
const SCREENS_DRAWN = { typing: 2, browsing: 7 };

// A list measures its separators, but not a flex gap.
const Gap = (): ReactElement => <View style={styles.gap} />;

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, isError, refetch } = useProjectList();
  const [search, setSearch] = useState('');
  const [scrolledSearch, setScrolledSearch] = useState('');
  const order = usePreferences((preferences) => preferences.listOrder);
  const [actionsFor, setActionsFor] = useState<ProjectSummary>();
  const all = useMemo(() => sortProjects(data?.projects ?? [], order), [data, order]);
  const shown = useMemo(() => searchProjects(all, search), [all, search]);

  // A search left standing would hide the plans that come next, and with no plan there is no field to clear it in.
  if (search && !all.length) setSearch('');

  function startImport(): void {
    setSearch('');
    router.navigate('/import');
  }

  const count =
    shown.length === all.length
      ? t('projects.count', { count: all.length })
      : t('projects.matchCount', { shown: shown.length, total: all.length });

  function whyEmpty(): ReactElement {
    if (isError) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('projects.loadFailed.title')}
          caption={t('projects.loadFailed.caption')}
        >
          <Button label={t('common.tryAgain')} onPress={refetch} />
        </EmptyState>
      );
    }
    if (!data) return <LoadingCards />;
    if (all.length) {
      return (
        <EmptyState icon="magnify" title={t('projects.search.noneTitle')} caption={t('projects.search.noneCaption')} />
      );
    }
    return (
      <EmptyState icon="floor-plan" title={t('projects.empty.title')} caption={t('projects.empty.caption')}>
        <Button icon="plus" label={t('projects.empty.import')} onPress={startImport} />
      </EmptyState>
    );
  }

  const header = (
    <View style={styles.header}>
      {data && <UnreadableNotices records={data.unreadable} />}
      {all.length > 0 && <SearchCard value={search} onChange={setSearch} />}
      {all.length > 0 && <SortCard value={order} onChange={(listOrder) => choosePreference({ listOrder })} />}
    </View>
  );

  return (
    <Screen
      title={t('projects.title')}
      caption={all.length ? count : t('common.appName')}
      scroll={false}
      actions={
        <>
          <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => router.navigate('/settings')} />
          <IconButton kind="primary" icon="plus" label={t('projects.new')} onPress={startImport} />
        </>
      }
    >
      <FlatList
        data={shown}
        renderItem={({ item }) => <ProjectCard project={item} onActions={setActionsFor} />}
        ListHeaderComponent={all.length || data?.unreadable.length ? header : null}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={whyEmpty()}
        windowSize={search && search !== scrolledSearch ? SCREENS_DRAWN.typing : SCREENS_DRAWN.browsing}
        onScroll={() => setScrolledSearch(search)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <ProjectActions project={actionsFor} all={all} onClose={() => setActionsFor(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  header: { gap: SPACE.between, paddingBottom: SPACE.between },
  gap: { height: SPACE.between },
});
