import type { Box, Size } from '@/lib/geometry/box';

import { gap, heightOf, shifted, stacked, type Block } from './blocks';
import type { Report } from './content';
import { figureOf, type Figure } from './figure';
import {
  continuedBlock,
  footBlock,
  headBlock,
  legendBlock,
  sectionsOf,
  warningsBlock,
  type Section,
} from './sheet-parts';

/** A report on one sheet, with every line placed: what the PNG and the SVG both draw. */
export type Sheet = {
  size: Size;
  figure: Figure;
  /** Where the figure lies, drawn at `FIGURE_SCALE`. */
  figureBox: Box<'screen'>;
  marks: Block;
  /** Some of its lists or notes end with "continued in the PDF". */
  isCutShort: boolean;
};

/** The sheet's units to one of the figure's. At their size on screen, the labels would hide much of the plan. */
export const FIGURE_SCALE = 0.8;

const WIDTH = 580;
const MARGIN = 20;
const TEXT_WIDTH = WIDTH - 2 * MARGIN;
const FIGURE_HEIGHT = { ample: 680, tight: 560 };
const FONT_SIZES = [13, 12, 11];

/** A phone's proportions, so that the whole picture can be read on one. */
const PICTURE_HEIGHT = 1290;
/** iOS may return a blank image above this. The little that is spare allows for a layout's rounding. */
const PICTURE_PIXELS = { width: 2000 - 8, height: 3000 - 8 };

/** A heading, two lines and the words that end it. */
const ROOM_TO_BEGIN = 92;

const sectionHeight = ({ heading, blocks }: Section): number => heading.height + heightOf(blocks);

/** Each section in turn, the doors first, takes what it needs, but leaves each later one enough to begin. */
function cutToFit(sections: Section[], room: number, continued: Block): Block[] {
  const share = Math.min(room / sections.length, ROOM_TO_BEGIN);
  let left = room;
  return sections.map((section, index) => {
    const owed = sections.slice(index + 1).reduce((sum, later) => sum + Math.min(share, sectionHeight(later)), 0);
    let { blocks } = section;
    if (sectionHeight(section) > left - owed) {
      let spare = left - owed - section.heading.height - continued.height;
      blocks = [...blocks.filter(({ height }) => (spare -= height) >= 0), continued];
    }
    const shown = stacked([section.heading, ...blocks]);
    left -= shown.height;
    return shown;
  });
}

function sheetFigure(report: Report, height: number): Figure {
  return figureOf(report, { width: TEXT_WIDTH / FIGURE_SCALE, height: height / FIGURE_SCALE });
}

function layOut(report: Report, figure: Figure, fontSize: number, tallest: number): Sheet {
  const setting = { report, width: TEXT_WIDTH, fontSize };
  const head = headBlock(setting);
  const figureBox = {
    x: MARGIN,
    y: MARGIN + head.height,
    width: TEXT_WIDTH,
    height: figure.size.height * FIGURE_SCALE,
  };
  const top = [head, gap(Math.ceil(figureBox.height)), legendBlock(setting), warningsBlock(setting)];
  const foot = footBlock(setting);
  const sections = sectionsOf(setting);
  const room = tallest - 2 * MARGIN - heightOf([...top, foot]);
  const isCutShort = sections.length > 0 && sections.reduce((sum, each) => sum + sectionHeight(each), 0) > room;
  const middle = isCutShort
    ? cutToFit(sections, room, continuedBlock(setting))
    : sections.map(({ heading, blocks }) => stacked([heading, ...blocks]));
  const marks = shifted(stacked([...top, ...middle, foot]), MARGIN, MARGIN);
  return {
    size: { width: WIDTH, height: Math.ceil(marks.height) + MARGIN },
    figure,
    figureBox,
    marks,
    isCutShort,
  };
}

/** As tall as the report needs. */
export function wholeSheet(report: Report): Sheet {
  return layOut(report, sheetFigure(report, FIGURE_HEIGHT.ample), FONT_SIZES[0], Infinity);
}

/** To fit a picture, first a tall plan gives up some height, then the type shrinks, and only then is anything cut. */
export function pictureSheet(report: Report): Sheet {
  const whole = wholeSheet(report);
  if (whole.size.height <= PICTURE_HEIGHT) return whole;
  const figure = sheetFigure(report, FIGURE_HEIGHT.tight);
  const [largest, ...smaller] = FONT_SIZES;
  return smaller.reduce(
    (sheet, fontSize) => (sheet.isCutShort ? layOut(report, figure, fontSize, PICTURE_HEIGHT) : sheet),
    layOut(report, figure, largest, PICTURE_HEIGHT),
  );
}

/** The PNG's pixels to one unit of the sheet. */
export function pictureScale({ size }: Sheet): number {
  return Math.min(PICTURE_PIXELS.width / size.width, PICTURE_PIXELS.height / size.height);
}
