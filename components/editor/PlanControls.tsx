import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { toolSwitches } from '@/lib/editor/tool-switches';
import { useToolContext } from '@/lib/hooks/use-tool';
import { useWorkspace } from '@/lib/hooks/use-workspace';
import { SPACE } from '@/lib/theme/measures';

/** What holds for the whole plan, and the way on to Analysis. */
export function PlanControls({ onAnalysis }: { onAnalysis: () => void }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const { state, context } = useToolContext();
  const { closed } = context.drawing.boundary;
  const switches = toolSwitches(state, context).filter(({ place }) => place === 'top');

  return (
    <View style={styles.row}>
      {switches.map(({ name, icon, label, caption, on, chooses }) => (
        <ToggleChip
          key={name}
          {...{ icon, label, caption, on }}
          onChange={() => editor.chooseTool(on ? 'previous' : chooses)}
        />
      ))}
      <ToggleChip
        icon="grid"
        label={t('editor.grid')}
        on={state.gridShown && closed}
        disabled={!closed}
        onChange={editor.showGrid}
      />
      <Button
        label={t('editor.analysis')}
        hint={closed ? undefined : t('project.draftReason')}
        disabled={!closed}
        onPress={onAnalysis}
        style={styles.onward}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.between, paddingBottom: 8 },
  onward: { marginLeft: 'auto', paddingHorizontal: 12 },
});
