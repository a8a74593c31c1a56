import type { Box, Size } from '@/lib/geometry/box';

import { gap, heightOf, shifted, stacked, type Block } from './blocks';
import type { Report } from './content';
import { figureOf, type Figure } from './figure';
import { cutShortBlock, footBlock, headBlock, legendBlock, warningsBlock } from './sheet-parts';
import { notesSection, readingSections, type Section } from './sheet-sections';
import { typesetterFor } from './sheet-text';

/** A report on one sheet, with every line placed: what the PNG and the SVG both draw. */
export type Sheet = {
  size: Size;
  figure: Figure;
  /** Where the figure lies, drawn at `FIGURE_SCALE`. */
  figureBox: Box<'screen'>;
  marks: Block;
  /** What did not all fit. Readings are cut only once the notes are gone. */
  cut: 'notes' | 'readings' | null;
};

/** The sheet's units to one of the figure's. At their size on screen, the labels would hide much of the plan. */
export const FIGURE_SCALE = 0.85;

const WIDTH = 580;
const MARGIN = 20;
const TEXT_WIDTH = WIDTH - 2 * MARGIN;
const FIGURE_HEIGHT = { ample: 680, tight: 560 };
const FONT_SIZES = [13, 12];

/** Any taller, and the picture would have too few pixels across for its smallest type. */
const PICTURE_HEIGHT = 1900;
/** iOS may return a blank image above this. The little that is spare allows for a layout's rounding. */
const PICTURE_PIXELS = { width: 2000 - 8, height: 3000 - 8 };

/** A heading, a few lines and the words that end it. */
const ROOM_TO_BEGIN = 150;

const sectionHeight = ({ heading, blocks }: Section): number => heading.height + heightOf(blocks);

/** All of it, or as many of its blocks as fit and then `ending`. */
function within(section: Section, room: number, ending: Block): Block {
  const { heading, blocks } = section;
  if (sectionHeight(section) <= room) return stacked([heading, ...blocks]);
  let spare = room - heading.height - ending.height;
  return spare < 0 ? gap(0) : stacked([heading, ...blocks.filter(({ height }) => (spare -= height) >= 0), ending]);
}

/** Each section in turn, the doors first, takes what it needs, but leaves each later one enough to begin. */
function shareRoom(sections: Section[], room: number, ending: Block): Block[] {
  const share = Math.min(room / sections.length, ROOM_TO_BEGIN);
  let left = room;
  return sections.map((section, index) => {
    const owed = sections.slice(index + 1).reduce((sum, later) => sum + Math.min(share, sectionHeight(later)), 0);
    const shown = within(section, left - owed, ending);
    left -= shown.height;
    return shown;
  });
}

function sheetFigure(report: Report, height: number): Figure {
  return figureOf(report, 'everything', { width: TEXT_WIDTH / FIGURE_SCALE, height: height / FIGURE_SCALE });
}

function layOut(report: Report, figure: Figure, fontSize: number, tallest: number): Sheet {
  const type = typesetterFor(report, TEXT_WIDTH, fontSize);
  const head = headBlock(type);
  const figureBox = {
    x: MARGIN,
    y: MARGIN + head.height,
    width: TEXT_WIDTH,
    height: figure.size.height * FIGURE_SCALE,
  };
  const top = [head, gap(Math.ceil(figureBox.height)), legendBlock(type, figure.legend), warningsBlock(type)];
  const foot = footBlock(type);
  const ending = cutShortBlock(type);
  const [sections, notes] = [readingSections(type), notesSection(type)];
  const room = tallest - 2 * MARGIN - heightOf([...top, foot]);
  const roomForNotes = room - sections.reduce((sum, each) => sum + sectionHeight(each), 0);
  const middle = [...shareRoom(sections, room, ending), ...(notes ? [within(notes, roomForNotes, ending)] : [])];
  const marks = shifted(stacked([...top, ...middle, foot]), MARGIN, MARGIN);
  return {
    size: { width: WIDTH, height: Math.ceil(marks.height) + MARGIN },
    figure,
    figureBox,
    marks,
    cut: roomForNotes < 0 ? 'readings' : notes && sectionHeight(notes) > roomForNotes ? 'notes' : null,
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
    (sheet, fontSize) => (sheet.cut ? layOut(report, figure, fontSize, PICTURE_HEIGHT) : sheet),
    layOut(report, figure, largest, PICTURE_HEIGHT),
  );
}

/** The PNG's pixels to one unit of the sheet. */
export function pictureScale({ size }: Sheet): number {
  return Math.min(PICTURE_PIXELS.width / size.width, PICTURE_PIXELS.height / size.height);
}
