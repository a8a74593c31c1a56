import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { hintFor } from '@/lib/editor/hint';
import { useEditorState, useLabelWords } from '@/lib/hooks/use-workspace';
import { usePreferences } from '@/lib/stores/preferences';

export function HintLine(): ReactElement {
  const { t } = useTranslation();
  const words = useLabelWords();
  const unit = usePreferences((preferences) => preferences.lengthUnit);
  const { text, alarming, aside } = useEditorState(useShallow((state) => hintFor(state, { t, words, unit })));
  return (
    <View role="status" style={styles.line}>
      <LiveText variant={alarming ? 'strong' : 'body'} ink={alarming ? 'danger' : 'text'} numberOfLines={3}>
        {text}
      </LiveText>
      {aside !== undefined && <Text ink="mutedText">{aside}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, flexGrow: 1 } });
