import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Size } from '@/lib/geometry/box';
import { LABEL_RADIUS } from '@/lib/theme/measures';
import { fontFamilyFor, scriptOf } from '@/lib/theme/typography';
import type { Label } from '@/types/scene';

type Props = Pick<Label, 'fontSize' | 'bold' | 'colour'> & Size & { text: string };

/**
 * A label's words, as native text, because react-native-svg does not shape Devanagari. They get more room than their
 * box: Android rounds a font's size up and a box's width down, and cuts what then does not fit.
 */
export const LabelFace = memo(function LabelFace({ text, fontSize, bold, colour, width, height }: Props): ReactElement {
  const lines = text.split('\n');
  const lineHeight = height / lines.length;
  return (
    <View style={[labelStyles.words, { width: 2 * width }]}>
      {lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontFamily: fontFamilyFor(scriptOf(line), bold), fontSize, lineHeight, color: colour }}
        >
          {line}
        </Text>
      ))}
    </View>
  );
});

export const labelStyles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', borderRadius: LABEL_RADIUS },
  words: { alignItems: 'center' },
});
