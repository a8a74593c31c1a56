import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { usePalette } from '@/lib/hooks/use-palette';
import type { Ink } from '@/lib/theme/palette';
import type { IconName } from '@/types/icon';

export type { IconName };

export const ICON_FONT = Glyph.font;

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, ink = 'text' }: { name: IconName; size?: number; ink?: Ink }): ReactElement {
  return <Glyph name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}
