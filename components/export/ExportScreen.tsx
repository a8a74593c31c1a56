import { useMemo, useState, type ReactElement } from 'react';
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
import { PictureStage } from './PictureStage';

function OutcomeNotice({ outcome }: { outcome: ExportOutcome }): ReactElement {
  const { t } = useTranslation();
  if ('failure' in outcome) return <Notice tone="danger" message={outcome.failure} />;
  const { fileName } = outcome;
  return <Notice tone="success" message={fileName ? t('export.saved', { fileName }) : t('export.printed')} />;
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useLabelWords();
  const project = useOpenProject((open) => open.project);
  const unit = usePreferences((preferences) => preferences.lengthUnit);
  const [choices, setChoices] = useState(project.exportChoices);
  const { step, outcome, picture, start, clearOutcome } = useExport();

  const isCutShort = useMemo(
    () => choices.format === 'png' && pictureSheet(reportOf(project, choices, unit, new Date())).isCutShort,
    [project, choices, unit],
  );

  function change(changes: Partial<ExportChoices>): void {
    setChoices({ ...choices, ...changes });
    clearOutcome();
  }

  const action = t('export.action', { format: t(`export.format.${choices.format}.name`) });
  const footer = (
    <>
      <View aria-live="polite">
        {outcome && <OutcomeNotice outcome={outcome} />}
        {!outcome && isCutShort && <Notice tone="warning" message={t('export.cutShort')} />}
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
      {picture && <PictureStage {...picture} />}
      <Screen
        back={{ parent: `/projects/${project.id}/analysis` }}
        title={t('export.title')}
        caption={project.name}
        footer={footer}
      >
        {!project.northSet && <Notice tone="warning" message={words('reading.northNotSet')} />}
        <ExportOptions choices={choices} onChange={change} />
        <Text variant="caption" ink="mutedText">
          {t('export.always')}
        </Text>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
