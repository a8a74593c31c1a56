import type { Box, Size } from '@/lib/geometry/box';
import type { Camera } from '@/lib/geometry/camera';
import type { Polygon } from '@/lib/geometry/polygon';
import type { Words } from '@/lib/i18n';
import type { Grid } from '@/lib/vastu/grid';
import type { MarkedPlan } from '@/lib/vastu/marked-plan';
import type { Direction, PadaCode } from '@/lib/vastu/names';
import type { DoorSpan, Perimeter, Stretch } from '@/lib/vastu/perimeter';
import type { Layers } from '@/types/project';

export type Marks = Pick<MarkedPlan, 'points' | 'doors' | 'exclusions' | 'details'>;

/** What a person has picked out, on the plan or in a list. */
export type Highlight =
  | { kind: 'pada'; code: PadaCode }
  | { kind: 'direction'; code: Direction }
  | { kind: 'detail'; id: string }
  | { kind: 'brahmasthan' };

/** A stretch of the highlighted pada, and the doors that could be moved into it. */
export type SetOut = { stretch: Stretch; movable: DoorSpan[] };

/** How a finished plan is shown beside its readings: the rest of the page fades, and a list explains the numbers. */
export type Presentation = {
  /** From the analysis. */
  perimeter: Perimeter;
  /** These are drawn in full and labelled. The other layers that are on stay quiet. */
  forward: (keyof Layers)[];
  highlight?: Highlight | null;
  setOut?: SetOut[];
  /** The grid is drawn out to its rectangle, and labelled there. */
  wholeRectangle?: boolean;
  /** Every wall shows its number. */
  wallNumbers?: boolean;
};

export type SceneInput = {
  plan: Marks;
  closed: boolean;
  /** Null while the boundary is open. */
  grid: Grid | null;
  layers: Layers;
  words: Words;
  camera: Camera;
  viewport: Size;
  /** Without one the plan is being marked: nothing fades, and the padas come forward. */
  presentation?: Presentation;
  /** Shapes reach this far beyond the viewport, so that a pan shows no edge before the next redraw. */
  overdraw?: number;
  /** Something is being read off the page: nothing is drawn beyond the walls, and only the doors' padas are labelled. */
  wholePage?: boolean;
  /** A finger is dragging. Shapes are few, and only the four quarters and the doors' padas are labelled. */
  moving?: boolean;
  /** Corners with handles, which the labels keep off. */
  inHand?: Polygon;
  /** No label goes beneath these. */
  reserved?: Box<'screen'>[];
};
