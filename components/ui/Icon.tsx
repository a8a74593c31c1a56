import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '@/lib/hooks/use-palette';
import type { Ink } from '@/lib/theme/palette';

export type IconName = ComponentProps<typeof Glyph>['name'];

export const ICON_FONT = Glyph.font;

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, ink = 'text' }: { name: IconName; size?: number; ink?: Ink }): ReactElement {
  return <Glyph name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}
