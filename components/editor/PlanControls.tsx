import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { backToOpenShape } from '@/lib/editor/editor-state';
import type { ToolName } from '@/lib/editor/work';
import { useEditorState, useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { SPACE } from '@/lib/theme/measures';
import { formatDegrees } from '@/lib/units/format';

/** What holds for the whole plan, and the way on to Analysis. */
export function PlanControls(): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const { id, northDeg, northSet, boundary } = useOpenProject(({ project }) => project);
  const tool = useEditorState((state) => state.tool);
  const gridShown = useEditorState((state) => state.gridShown);
  const toggle = (name: ToolName) => (on: boolean) => editor.chooseTool(on ? name : editor.getState().drawingTool);
  const angle = formatDegrees(northDeg);
  const analyse = (): void => {
    const unfinished = backToOpenShape(editor.getState());
    if (unfinished) editor.setState(unfinished);
    else router.navigate(`/projects/${id}/analysis`);
  };

  return (
    <View style={styles.row}>
      <ToggleChip
        icon="compass-outline"
        label={northSet ? t('editor.north.is', { angle }) : t('editor.north.set')}
        caption={northSet ? angle : t('editor.north.set')}
        on={tool === 'north' || tool === 'facing'}
        onChange={toggle('north')}
      />
      <ToggleChip icon="ruler" label={t('editor.scale.title')} on={tool === 'scale'} onChange={toggle('scale')} />
      <ToggleChip
        icon="grid"
        label={t('editor.grid')}
        on={gridShown && boundary.closed}
        disabled={!boundary.closed}
        onChange={editor.showGrid}
      />
      <Button
        label={t('editor.analysis')}
        hint={boundary.closed ? undefined : t('project.draftReason')}
        disabled={!boundary.closed}
        onPress={analyse}
        style={styles.onward}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.between, paddingBottom: 8 },
  onward: { marginLeft: 'auto', paddingHorizontal: 12 },
});
