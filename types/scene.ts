import type { Box } from '@/lib/geometry/box';

/** SVG path data in screen coordinates, with SVG's own attribute names. Unset paint is none. */
export type Shape = {
  key: string;
  d: string;
  fill?: string;
  fillOpacity?: number;
  fillRule?: 'evenodd';
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'round';
};

/** Upright text, centred in a box that is large enough for it. Each line is `box.height / lines.length` tall. */
export type Label = {
  key: string;
  lines: string[];
  box: Box<'screen'>;
  fontSize: number;
  bold: boolean;
  colour: string;
  /** Fills the box, with corners of LABEL_RADIUS. */
  background?: string;
};

/** What lies over the plan image: shapes from the bottom up, then labels. */
export type Scene = { shapes: Shape[]; labels: Label[] };
