import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useExport, type ExportOutcome } from '@/lib/hooks/use-export';
import { useLabelWords, useOpenProject } from '@/lib/hooks/use-workspace';
import { reportOf } from '@/lib/report/content';
import { pictureSheet } from '@/lib/report/sheet';
import { usePreferences } from '@/lib/stores/preferences';
import type { ExportChoices } from '@/types/project';

import { ExportOptions } from './ExportOptions';
import { PictureHost } from './PictureHost';

function OutcomeNotice({ outcome }: { outcome: ExportOutcome }): ReactElement {
  const { t } = useTranslation();
  if ('failure' in outcome) return <Notice tone="danger" message={outcome.failure} />;
  if ('printed' in outcome) return <Notice tone="success" message={t('export.printed')} />;
  if (!outcome.isKept) return <Notice tone="danger" message={t('export.notKept')} />;
  return <Notice tone="success" message={t('export.saved', { fileName: outcome.fileName })} />;
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useLabelWords();
  const { project, change } = useOpenProject((open) => open);
  const author = usePreferences();
  const choices = project.exportChoices;
  const { step, outcome, picture, start, clearOutcome } = useExport();

  const cut = useMemo(
    () => choices.format === 'png' && pictureSheet(reportOf(project, choices, author, new Date())).cut,
    [project, choices, author],
  );

  function choose(changes: Partial<ExportChoices>): void {
    change({ exportChoices: { ...choices, ...changes } });
    clearOutcome();
  }

  const action = t('export.action', { format: t(`export.format.${choices.format}.name`) });
  const footer = (
    <>
      <View aria-live="polite">
        {outcome && <OutcomeNotice outcome={outcome} />}
        {!outcome && cut && <Notice tone="warning" message={t(`export.cut.${cut}`)} />}
      </View>
      <Button
        icon="share-variant-outline"
        label={step ? t(`export.step.${step}`) : action}
        busy={step !== null}
        onPress={() => start(choices)}
      />
    </>
  );

  return (
    <View style={styles.fill}>
      {picture && <PictureHost {...picture} />}
      <Screen
        back={{ parent: `/projects/${project.id}/analysis` }}
        title={t('export.title')}
        caption={project.name}
        footer={footer}
      >
        {!project.northSet && <Notice tone="warning" message={words('reading.northNotSet')} />}
        <ExportOptions choices={choices} onChange={choose} />
        <Text variant="caption" ink="mutedText">
          {t('export.always')}
        </Text>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
