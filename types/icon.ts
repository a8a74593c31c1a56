import type Glyph from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof Glyph.glyphMap;
