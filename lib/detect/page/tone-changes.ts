import { quantile } from '@/lib/detect/quantile';
import { between } from '@/lib/geometry/point';

import { SAMPLED, type Flank } from './flanks';
import { INK_SHARE, toneAt, type Tones } from './tones';

/** The tone at a depth in pixels behind a flank, on its dark side; in front of it where the depth is negative. */
type Profile = (depth: number) => number;

/** Nearer than this many pixels, a flank's two sides blur into each other. */
const BLUR = 2;
/** A side is broad when it keeps its tone this far, as a share of the size of what is looked at. */
const BROAD = 0.07;
const BROAD_SAMPLES = [0.15, 0.3, 0.45, 0.6, 0.8, 1];
/** A tone is kept while it moves by less than this share of the step at the flank. */
const DRIFT = 0.5;
/** The edge of a sheet runs at least this share of the image's long side. */
const SHORTEST_PAPER_EDGE = 0.2;
/** A wall's shadow leaves paper at least this share of its tone. */
const SHADOW = 0.7;
// Shares of the drawing's size.
const SHORTEST_PALE_WALL = 0.04;
const THICKEST_PALE_WALL = 0.05;

function mostly({ from, to, length }: Flank, tones: Tones, holds: (profile: Profile) => boolean): boolean {
  const [dx, dy] = [(from.y - to.y) / length, (to.x - from.x) / length];
  const holding = SAMPLED.filter((share) => {
    const { x, y } = between(from, to, share);
    return holds((depth) => toneAt(tones, x + dx * depth, y + dy * depth));
  });
  return 2 * holding.length > SAMPLED.length;
}

function broadTone(profile: Profile, reach: number): number {
  return quantile(
    BROAD_SAMPLES.map((share) => profile(share * reach)),
    0.5,
  );
}

/** True where one broad tone meets another with no line between: the edge of a sheet, a table or a tinted panel. */
export function isPaperEdge(flank: Flank, tones: Tones): boolean {
  const side = Math.max(tones.width, tones.height);
  if (flank.length < SHORTEST_PAPER_EDGE * side) return false;
  return mostly(flank, tones, (profile) => {
    const [dark, light] = [broadTone(profile, BROAD * side), broadTone(profile, -BROAD * side)];
    const isLike = (tone: number, depth: number): boolean => Math.abs(profile(depth) - tone) < DRIFT * (light - dark);
    // A tint may have lines on it. Ink must have no end, or it is a thick wall.
    const far = dark < INK_SHARE * light ? BROAD_SAMPLES.map((share) => share * BROAD * side) : [];
    return (
      isLike(light, -BLUR) &&
      [BLUR, 2 * BLUR, ...far].every((depth) => isLike(dark, depth)) &&
      profile(BLUR / 2) > dark - DRIFT * (light - dark)
    );
  });
}

/** True for the face of a wall that is lighter than its page, as in a rendered brochure. */
export function isPaleWall(flank: Flank, tones: Tones, size: number): boolean {
  if (flank.length < SHORTEST_PALE_WALL * size) return false;
  return mostly(flank, tones, (profile) => {
    const [wall, paper] = [profile(-BLUR), profile(BROAD * size)];
    if (paper < INK_SHARE * wall || wall - paper < DRIFT * tones.faintest) return false;
    // The wall's shadow may darken the paper, but nothing may be drawn on it.
    for (let depth = BLUR; depth < BROAD * size; depth++) {
      if (profile(depth) > paper + DRIFT * (wall - paper) || profile(depth) < SHADOW * paper) return false;
    }
    for (let depth = BLUR; depth < THICKEST_PALE_WALL * size; depth++) if (profile(-depth) <= paper) return true;
    return false;
  });
}
