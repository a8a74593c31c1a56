import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { Segmented } from '@/components/ui/Segmented';
import { useReadings } from '@/lib/hooks/use-readings';
import { useWorkspace } from '@/lib/hooks/use-workspace';
import { haptics } from '@/lib/platform/haptics';
import { SPACE, WIDE_SCREEN } from '@/lib/theme/measures';
import type { PadaCode } from '@/lib/vastu/names';

import { AnalysisHeader } from './AnalysisHeader';
import { AnalysisPlan } from './AnalysisPlan';
import { DirectionList } from './DirectionList';
import { LayerToggles } from './LayerToggles';
import { Notes } from './Notes';
import { PadaList } from './PadaList';
import { Summary } from './Summary';

const TABS = ['summary', 'padas', 'directions', 'notes'] as const;
/** Of a phone's height. */
const PLAN_SHARE = 0.44;

export function AnalysisScreen(): ReactElement {
  const { t } = useTranslation();
  const { openProject } = useWorkspace();
  const { plan, grid, readings } = useReadings();
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const [selected, setSelected] = useState<PadaCode | null>(null);
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_SCREEN;
  // On a phone, notes and the keyboard need the plan's room.
  const planShown = wide || tab !== 'notes';
  const marked = tab === 'padas' ? readings.padas.find(({ code }) => code === selected) : undefined;

  const select = useCallback(
    (pada: PadaCode | null): void => {
      const { project, change } = openProject.getState();
      if (!project.layers.padas) change({ layers: { ...project.layers, padas: true } });
      haptics.tick();
      setSelected(pada);
      setTab('padas');
    },
    [openProject],
  );

  return (
    <Page>
      <AnalysisHeader />
      <View style={[styles.fill, wide && styles.sideBySide]}>
        {/* Not hidden with `display`: iOS would rebuild the view without its gesture. */}
        {planShown && (
          <View style={wide ? styles.fill : { height: Math.min(width, height * PLAN_SHARE) }}>
            <AnalysisPlan plan={plan} grid={grid} selected={marked} onSelect={select} />
          </View>
        )}
        <View style={wide ? styles.sideList : styles.fill}>
          <View style={styles.controls}>
            {planShown && <LayerToggles />}
            <Segmented
              tabs
              label={t('analysis.tabs.title')}
              options={TABS.map((value) => ({ value, label: t(`analysis.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </View>
          {tab === 'summary' && <Summary readings={readings} onSelect={select} />}
          {tab === 'padas' && <PadaList readings={readings} selected={selected} onSelect={select} />}
          {tab === 'directions' && <DirectionList directions={readings.directions} />}
          {tab === 'notes' && <Notes />}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sideList: { width: 350 },
  controls: { gap: 6, paddingHorizontal: SPACE.between, paddingVertical: 8 },
});
