// Scenes as Analysis and the Editor build them.
import { wordsFor } from '@/lib/i18n';
import { readingsOf } from '@/lib/readings/readings';
import { buildScene } from '@/lib/scene/build-scene';
import { frameOutline } from '@/lib/scene/framing';
import { analysePlan } from '@/lib/vastu/analyse';

export const ALL_LAYERS = { directions: true, padas: true, brahmasthan: true };
export const NO_LAYERS = { directions: false, padas: false, brahmasthan: false };
export const SMALL_PHONE = { width: 320, height: 260 };
export const PHONE = { width: 390, height: 400 };
/** The plan's own pixels. */
export const UNZOOMED = { camera: { zoom: 1, x: 0, y: 0 }, viewport: { width: 1000, height: 900 } };

const UNSCALED = { northSet: true, northFacingDeg: null, scaleMetresPerPx: null };

/**
 * Framed on the floor, then zoomed by `zoom` about a point that is given in fractions of the viewport.
 * With `shown`, part of a presentation, it is Analysis's scene; without, the Editor's.
 */
export function sceneOf(plan, { viewport = PHONE, language = 'en', zoom = 1, u = 0.5, v = 0.5, shown, ...rest } = {}) {
  const analysis = analysePlan(plan);
  const { grid, perimeter } = analysis;
  const words = wordsFor(language);
  const framed = frameOutline(shown?.wholeRectangle ? grid.rectangle : plan.points, viewport);
  const [x, y] = [u * viewport.width, v * viewport.height];
  const camera = { zoom: framed.zoom * zoom, x: x + (framed.x - x) * zoom, y: y + (framed.y - y) * zoom };
  const setOut =
    shown?.highlight?.kind === 'pada'
      ? readingsOf({ project: UNSCALED, analysis, words, unit: 'feet' }).padas.find(
          ({ code }) => code === shown.highlight.code,
        ).stretches
      : [];
  const presentation = shown && { perimeter, forward: ['padas'], setOut, ...shown };
  const input = { plan, closed: true, grid, layers: ALL_LAYERS, words, camera, viewport, presentation, ...rest };
  const scene = buildScene(input);
  return {
    ...scene,
    ...input,
    analysis,
    label: (key) => scene.labels.find((each) => each.key === key),
    labelsOf: (kind) => scene.labels.filter(({ key }) => key.startsWith(`${kind}-`)),
    path: (key) => scene.shapes.find((each) => each.key === key)?.d,
  };
}

/** The straight lines of path data that has only M and L. */
export const linesIn = (d = '') =>
  [...d.matchAll(/M(\S+) (\S+?)L(\S+) ([^ML]+)/g)].map(([, ...numbers]) => {
    const [x0, y0, x1, y1] = numbers.map(Number);
    return [
      { x: x0, y: y0 },
      { x: x1, y: y1 },
    ];
  });
