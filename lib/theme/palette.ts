export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info';

export type Palette = Record<Tone, string> & {
  page: string;
  card: string;
  fill: string;
  border: string;
  text: string;
  mutedText: string;
  onSolid: string;
  tint: Record<Tone, string>;
};

/** A colour that text or an icon may have. */
export type Ink = Tone | 'text' | 'mutedText' | 'onSolid';

export const LIGHT: Palette = {
  page: '#F8F9FB',
  card: '#FFFFFF',
  fill: '#F5F5F5',
  border: '#E5E7EB',
  text: '#1E1E1E',
  mutedText: '#686868',
  onSolid: '#FFFFFF',
  primary: '#3D7861',
  success: '#16813E',
  warning: '#9B6306',
  danger: '#D11212',
  info: '#0B5FE8',
  tint: { primary: '#E5F3EE', success: '#DCFCE7', warning: '#FEF3C7', danger: '#FEE2E2', info: '#DBEAFE' },
};

export const DARK: Palette = {
  page: '#0F0F0F',
  card: '#181818',
  fill: '#272727',
  border: '#3A3A3A',
  text: '#FAFAFA',
  mutedText: '#A3A3A3',
  onSolid: '#0F0F0F',
  primary: '#5BAD8C',
  success: '#22C55E',
  warning: '#F59E0B',
  danger: '#F15A5A',
  info: '#60A5FA',
  tint: { primary: '#1A3C2E', success: '#1E3C28', warning: '#3C2D0F', danger: '#3C1010', info: '#192841' },
};

/** For fills that carry no text. */
export const ACCENT = { sage: '#4F9D7E', sand: '#E8D4B8' } as const;

export const BACKDROP = 'rgba(0, 0, 0, 0.6)';
