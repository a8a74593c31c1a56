import { samplePoints, type Mask } from './mask';
import { toneAt, type Tones } from './tones';

const SAMPLES = 100;
const TONE_SLACK = 50;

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
