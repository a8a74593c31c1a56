import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { hintFor } from '@/lib/editor/editor-hint';
import { useToolContext } from '@/lib/hooks/use-tool';
import { useWorkspace } from '@/lib/hooks/use-workspace';

/** Without `refusals`, those are shown elsewhere. */
export function HintLine({ refusals = true }: { refusals?: boolean }): ReactElement {
  const { editor } = useWorkspace();
  const { state, context } = useToolContext();
  const notice = refusals || state.notice?.kind !== 'refusal' ? state.notice : null;
  const progress = useStore(editor.progress);
  const {
    text,
    alarming,
    aside = progress ? `${Math.round(progress * 100)}%` : undefined,
  } = useStore(
    editor.preview,
    useShallow((preview) => hintFor(state.tool, context, notice, preview)),
  );
  return (
    <View role="status" aria-busy={progress !== null} style={styles.line}>
      <LiveText variant={alarming ? 'strong' : 'body'} ink={alarming ? 'danger' : 'text'} numberOfLines={3}>
        {text}
      </LiveText>
      {aside !== undefined && <Text ink="mutedText">{aside}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, flexGrow: 1 } });
