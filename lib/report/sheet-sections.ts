import type { DetailReading } from '@/lib/readings/detail-reading';
import type { DoorReading } from '@/lib/readings/door-reading';
import { unparted } from '@/lib/readings/shares';
import { present } from '@/lib/readings/wording';
import { COLOUR, TILES } from '@/lib/scene/styles';
import { textWidth } from '@/lib/text/text-width';

import { gap, overlaid, rule, shifted, stacked, type Block } from './blocks';
import { headingBlock } from './sheet-parts';
import type { Typesetter } from './sheet-text';

/** A heading over blocks, of which a picture may show only the first few. */
export type Section = { heading: Block; blocks: Block[] };

/** Of the sheet's width, for a row's name. */
const NAME_SHARE = 0.28;
const GUTTER = 6;

function rowBlock({ width, paints }: Typesetter, name: Block, readings: (width: number) => Block[]): Block {
  const left = width * NAME_SHARE + GUTTER;
  const padding = gap(Math.round(paints.body.fontSize / 4));
  return stacked([rule(width), padding, overlaid([name, shifted(stacked(readings(width - left)), left, 0)]), padding]);
}

function doorBlock(type: Typesetter, door: DoorReading): Block {
  const { body, strong, small } = type.paints;
  return rowBlock(type, type.paragraph(door.label, strong, type.width * NAME_SHARE), (width) => [
    type.paragraph(door.headline, { ...strong, colour: COLOUR.door }, width),
    type.statements([...door.zone, unparted(door.shares.text)], body, width),
    type.statements(present(door.closeTo, ...door.certainty), small, width),
    type.statements([door.facing, door.place], small, width),
  ]);
}

function detailBlock(type: Typesetter, { number, label, kind, place, brahmasthan }: DetailReading): Block {
  const { body, strong, small } = type.paints;
  const font = { fontSize: small.fontSize, bold: true };
  const side = small.fontSize + 5;
  const box = {
    x: 0,
    y: (type.leading - side) / 2,
    width: Math.max(side, textWidth(`${number}`, font) + 4),
    height: side,
  };
  const tile = { key: 'number', lines: [`${number}`], box, ...font, ...TILES.detail };
  const indent = box.width + GUTTER;
  const name = shifted(type.paragraph(label, strong, type.width * NAME_SHARE - indent), indent, 0);
  return rowBlock(type, { ...name, labels: [tile] }, (width) => [
    type.statements(present(unparted(place), brahmasthan, kind), body, width),
  ]);
}

function centreBlocks({ report: { readings, words }, paints, lines, paragraph }: Typesetter): Block[] {
  const { extent, contents, remark } = readings.centre;
  return [
    paragraph(extent, paints.strong),
    paragraph(present(words('explanation.brahmasthan'), remark).join(' '), paints.small),
    ...lines(
      contents.length ? `${words('contents')}: ${contents.join(', ')}` : words('reading.nothingMarked'),
      paints.body,
    ),
  ];
}

export function readingSections(type: Typesetter): Section[] {
  const { readings, words } = type.report;
  const section = (heading: string, blocks: Block[]): Section[] =>
    blocks.length ? [{ heading: headingBlock(type, heading), blocks }] : [];
  const doors = readings.doors.map((door) => doorBlock(type, door));
  const details = readings.details.map((detail) => detailBlock(type, detail));
  return [
    ...section(words('doors'), doors),
    ...section(words('details'), details),
    ...section(words('brahmasthan'), centreBlocks(type)),
  ];
}

export function notesSection(type: Typesetter): Section | null {
  const { notes, words } = type.report;
  return notes ? { heading: headingBlock(type, words('notes')), blocks: type.lines(notes, type.paints.body) } : null;
}
