import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { usePalette } from '@/lib/hooks/use-palette';
import type { Ink } from '@/lib/theme/palette';
import { fontFamilyFor, lineHeightFor, scriptOf, TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

type Props = Omit<TextProps, 'children'> & { children: string; variant?: TextVariant; ink?: Ink };

export function fontOf(variant: TextVariant, text: string): TextStyle {
  const { size, bold } = TEXT_STYLES[variant];
  const script = scriptOf(text);
  return { fontFamily: fontFamilyFor(script, bold), fontSize: size, lineHeight: lineHeightFor(script, size) };
}

export function Text({ children, variant = 'body', ink = 'text', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText style={[fontOf(variant, children), { color: palette[ink] }, style]} {...rest}>
      {children}
    </NativeText>
  );
}
