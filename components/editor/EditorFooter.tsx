import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Controls } from '@/lib/editor/tool';
import { SPACE, WIDE_SCREEN } from '@/lib/theme/measures';

import { HintActions } from './HintActions';
import { HintLine } from './HintLine';
import { ToolBar } from './ToolBar';
import { ToolPanelView } from './ToolPanelView';

// No hint changes the height, nor does a small panel, since that would move the plan under a finger.
const HINT_HEIGHT = 64;
const TOOLBAR_HEIGHT = 72;

export function EditorFooter({ controls }: { controls: Controls<unknown> }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hintHeight = HINT_HEIGHT * Math.max(1, fontScale);
  return (
    <View style={[styles.column, { minHeight: hintHeight + TOOLBAR_HEIGHT }]}>
      {controls.panel ? (
        <ToolPanelView panel={controls.panel} />
      ) : (
        <>
          <View style={[styles.hint, { height: hintHeight }]}>
            <HintLine />
            <HintActions controls={controls} />
          </View>
          <ToolBar />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above a keyboard on a small phone, it is the hint that gives way, not the buttons.
  column: { flexShrink: 1, justifyContent: 'flex-end', width: '100%', maxWidth: WIDE_SCREEN, alignSelf: 'center' },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.between },
});
