import { areaOf, intersect, samplePoints, shareIn, sidesOf, union, type Mask } from './mask';
import { alongLine, shedThinParts } from './morphology';
import { keepPieces } from './regions';
import { toneAt, type Tones } from './tones';

const SAMPLES = 100;
const TONE_SLACK = 50;
/** As a share of the plan's size. */
const DEEPEST_CAPTION = 0.1;

/** The share of a piece whose tone holds for some way along an axis: high for walls and lines, low for lettering. */
export function straightness(piece: Mask, tones: Tones, axis: number): number {
  const [cos, sin] = [Math.cos(axis), Math.sin(axis)];
  const reach = Math.max(tones.width, tones.height) * 0.012;
  const holds = (x: number, y: number, dx: number, dy: number): boolean => {
    const along = [0, 0.3, 0.55, 0.8, 1].map((part) => toneAt(tones, x + dx * reach * part, y + dy * reach * part));
    return Math.max(...along) - Math.min(...along) < TONE_SLACK;
  };
  const points = samplePoints(piece, SAMPLES);
  return points.filter(({ x, y }) => holds(x, y, cos, sin) || holds(x, y, -sin, cos)).length / points.length;
}

/** The parts of `beyondWalls` that are a line of writing: shallow, dense, and with few strokes longer than its depth. */
export function captionsIn(beyondWalls: Mask, ink: Mask, size: number, axis: number): Mask {
  return keepPieces(shedThinParts(beyondWalls, 3, axis), 100, (part) => {
    const [length, depth] = sidesOf(part, axis);
    if (depth > DEEPEST_CAPTION * size || length < 3 * depth) return false;
    const strokes = intersect(ink, part);
    const [across, down] = [axis, axis + Math.PI / 2].map((angle) => alongLine(strokes, 1.3 * depth, angle));
    return areaOf(strokes) > 0.12 * areaOf(part) && shareIn(strokes, union(across, down)) < 0.5;
  });
}
