import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { Segmented } from '@/components/ui/Segmented';
import { useReadings } from '@/lib/hooks/use-readings';
import { heightToFill } from '@/lib/scene/framing';
import { SPACE, WIDE_SCREEN } from '@/lib/theme/measures';

import { AnalysisHeader } from './AnalysisHeader';
import { AnalysisPlan } from './AnalysisPlan';
import { DirectionList } from './DirectionList';
import { Notes } from './Notes';
import { PadaList } from './PadaList';
import { PlanBar } from './PlanBar';
import { RectangleToggle } from './RectangleToggle';
import { Summary } from './Summary';
import { TABS, useAnalysisView } from './use-analysis-view';

/** A wide floor needs less height than a tall one, but a pinch needs some room too. */
const LEAST_PLAN_HEIGHT = 260;

export function AnalysisScreen(): ReactElement {
  const { t } = useTranslation();
  const { plan, analysis, readings } = useReadings();
  const { tab, openTab, highlight, pick, planHidden, setPlanHidden } = useAnalysisView();
  const [wholeRectangle, setWholeRectangle] = useState(false);
  const { width } = useWindowDimensions();
  const wide = width >= WIDE_SCREEN;
  // On a phone, notes and the keyboard need the plan's room.
  const planShown = wide || (tab !== 'notes' && !planHidden);
  const framed = wholeRectangle ? analysis.grid.rectangle : plan.points;
  const height = Math.max(LEAST_PLAN_HEIGHT, heightToFill(framed, width));
  const list = { readings, highlight, onPick: pick };

  return (
    <Page>
      <AnalysisHeader />
      <View style={[styles.fill, wide && styles.sideBySide]}>
        {/* Not hidden with `display`: iOS would rebuild the view without its gesture. */}
        {planShown && (
          <View style={wide ? styles.fill : [styles.phonePlan, { height }]}>
            <AnalysisPlan {...list} plan={plan} analysis={analysis} tab={tab} wholeRectangle={wholeRectangle} />
            <RectangleToggle on={wholeRectangle} onChange={setWholeRectangle} />
          </View>
        )}
        <View style={wide ? styles.sideList : styles.fill}>
          {(wide || tab !== 'notes') && <PlanBar hidden={!planShown} onHidden={wide ? undefined : setPlanHidden} />}
          <View style={styles.tabs}>
            <Segmented
              tabs
              label={t('analysis.tabs.title')}
              options={TABS.map((value) => ({ value, label: t(`analysis.tabs.${value}`) }))}
              value={tab}
              onChange={openTab}
            />
          </View>
          {tab === 'summary' && <Summary {...list} />}
          {tab === 'padas' && <PadaList {...list} />}
          {tab === 'directions' && <DirectionList {...list} />}
          {tab === 'notes' && <Notes />}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sideList: { width: 370 },
  phonePlan: { maxHeight: '51%' },
  tabs: { paddingHorizontal: SPACE.between, paddingBottom: 8 },
});
