import { centresIn, boxContains, reachOf } from '@/lib/geometry/box';
import { clipSegment } from '@/lib/geometry/clip';
import { between, distance, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import { PADA_CODES, PADAS_PER_SIDE, sideOf } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

import { cellAxis, ROOMY_CELL, sideOfPada, type BandSide } from './band';
import { nearestFree, place, type LabelStyle } from './label-layout';
import { linesPath } from './paths';
import { marksOf, type GridStage } from './stage';
import { COLOUR, shapesOf, SIDE_TINTS } from './styles';
import type { Caption } from '@/lib/text/text-size';
import { wedgeSpots } from './wedge-spots';

const IN_BAND: LabelStyle = { bold: false, colour: COLOUR.ink };
const WITH_DOOR: LabelStyle = { bold: true, colour: COLOUR.paper, background: COLOUR.door };
const SELECTED: LabelStyle = { bold: true, colour: COLOUR.paper, background: COLOUR.selected };

/** A label over the plan carries its name once its wedge is this many times as wide as the name. */
const NAME_ROOM = 1.2;

type Choice = { caption: Caption; spots: ScreenPoint[]; inBand: boolean };

/** The middle of the pada's cell or, when that is out of view, of the part of the cell that is not. */
function bandChoice({ band, captions, layout }: GridStage, pada: number): Choice | null {
  const caption = (sideOfPada(band, pada).named ? captions.named : captions.bareCodes)[pada];
  const room = centresIn(layout.screen, caption);
  const line = cellAxis(band, pada);
  const seen = clipSegment(line, room);
  if (!seen) return null;
  const middle = between(line[0], line[1], 0.5);
  const spots = [boxContains(room, middle) ? middle : between(seen[0], seen[1], 0.5)];
  if (sideOfPada(band, pada).cellLength >= ROOMY_CELL)
    spots.push(between(seen[0], seen[1], 0.2), between(seen[0], seen[1], 0.8));
  return { caption, spots, inBand: true };
}

function wedgeChoices(stage: GridStage, pada: number): Choice[] {
  const { centre, captions, layout } = stage;
  const [start, end] = marksOf(stage, pada);
  const choice = (caption: Caption): Choice => ({
    caption,
    spots: wedgeSpots(centre, start, end, centresIn(layout.screen, caption)),
    inBand: false,
  });
  const plain = choice(captions.codes[pada]);
  if (!plain.spots.length) return [];
  const reach = distance(centre, between(start, end, 0.5));
  const width = (distance(start, end) * distance(centre, plain.spots[0])) / reach;
  if (width < NAME_ROOM * captions.largestNamed.width) return [plain];
  return [choice(captions.named[pada]), plain];
}

function placeFirst(stage: GridStage, pada: number, choices: Choice[], style?: LabelStyle): boolean {
  const code = PADA_CODES[pada];
  return choices.some(({ caption, spots, inBand }) => {
    const usual = inBand ? IN_BAND : { ...IN_BAND, background: SIDE_TINTS[sideOf(code)][0] };
    return place(stage.layout, `pada-${code}`, caption, style ?? usual, spots);
  });
}

/** Places a label that is never thinned out. Where it had to leave its pada, gives the line that leads back. */
function insist(stage: GridStage, pada: number, style: LabelStyle): Segment<'screen'>[] {
  const inBand = bandChoice(stage, pada);
  const choices = inBand ? [inBand] : wedgeChoices(stage, pada);
  if (!choices.length || placeFirst(stage, pada, choices, style)) return [];
  const home = choices[choices.length - 1].spots[0];
  const caption = stage.captions.codes[pada];
  const { outwards, thickness } = sideOfPada(stage.band, pada);
  const outside = moved(home, outwards, thickness / 2 + reachOf(caption, outwards) + 2);
  const key = `pada-${PADA_CODES[pada]}`;
  const spot =
    place(stage.layout, key, caption, style, inBand ? [outside] : []) ??
    place(stage.layout, key, caption, style, nearestFree(stage.layout, home, caption));
  return spot ? [[home, spot]] : [];
}

/** The selected pada and those with doors, which come before every other label. Gives their leader lines. */
export function placeKeyPadaLabels(stage: GridStage): Shape[] {
  const { selected, doorPadas, layers, area } = stage;
  return shapesOf({
    selectedLeader: linesPath(selected === null ? [] : insist(stage, selected, SELECTED), area),
    doorLeader: linesPath(layers.padas ? doorPadas.flatMap((pada) => insist(stage, pada, WITH_DOOR)) : [], area),
  });
}

/** Every pada is labelled where all fit; else every second, every fourth, or the first alone. */
function strideOn({ outwards, cellLength, named }: BandSide, code: Caption): number {
  const along = leftOf(outwards);
  const needed = Math.min(code.width / Math.abs(along.x), code.height / Math.abs(along.y));
  let stride = 1;
  while (!named && stride < PADAS_PER_SIDE && stride * cellLength < needed) stride *= 2;
  return stride;
}

export function placeOtherPadaLabels(stage: GridStage): void {
  const { band, captions, selected, doorPadas } = stage;
  // The 4 is the widest digit.
  const strides = band.map((side, i) => strideOn(side, captions.bareCodes[i * PADAS_PER_SIDE + 3]));
  const outOfBand: number[] = [];
  PADA_CODES.forEach((_, pada) => {
    if (pada === selected || doorPadas.includes(pada)) return;
    const choice = bandChoice(stage, pada);
    if (!choice) outOfBand.push(pada);
    else if (pada % strides[Math.floor(pada / PADAS_PER_SIDE)] === 0) placeFirst(stage, pada, [choice]);
  });
  for (const pada of outOfBand) placeFirst(stage, pada, wedgeChoices(stage, pada));
}
