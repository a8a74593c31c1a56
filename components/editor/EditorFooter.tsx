import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useEditorState } from '@/lib/hooks/use-workspace';
import { SPACE, WIDE_SCREEN } from '@/lib/theme/measures';

import { FacingPanel } from './FacingPanel';
import { HintActions } from './HintActions';
import { HintLine } from './HintLine';
import { NorthPanel } from './NorthPanel';
import { ToolBar } from './ToolBar';

/** Three lines of text. It never changes with the hint, since that would move the plan under a finger. */
const HINT_HEIGHT = 62;

export function EditorFooter({ onDetect }: { onDetect: () => void }): ReactElement {
  const tool = useEditorState((state) => state.tool);
  const { fontScale } = useWindowDimensions();

  if (tool === 'north' || tool === 'facing') {
    return (
      <View style={styles.column}>
        <Card style={styles.panel}>
          <HintLine />
          {tool === 'north' ? <NorthPanel /> : <FacingPanel />}
        </Card>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <View style={[styles.hint, { height: HINT_HEIGHT * Math.max(1, fontScale) }]}>
        <HintLine />
        <HintActions />
      </View>
      <ToolBar onDetect={onDetect} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: WIDE_SCREEN, alignSelf: 'center' },
  panel: { margin: 8, padding: SPACE.between, gap: 8 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.between },
});
