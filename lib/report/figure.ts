import { boundingBox, cornersOf, type Box, type Size } from '@/lib/geometry/box';
import { toScreen, type Camera } from '@/lib/geometry/camera';
import { visibleRegion } from '@/lib/geometry/visible-region';
import { buildScene } from '@/lib/scene/build-scene';
import { frameOutline, heightToFill } from '@/lib/scene/framing';
import { legendOf, type LegendEntry } from '@/lib/scene/legend';
import type { Marks, Presentation } from '@/lib/scene/scene-input';
import type { Layers, Project } from '@/types/project';
import type { Scene } from '@/types/scene';

import type { Report } from './content';

/** The plan under its scene. The legend is empty unless it was asked for. */
export type Figure = { size: Size; camera: Camera; scene: Scene; legend: LegendEntry[] };

/** A part of the plan's image, as a data URI. */
export type PlanCrop = { uri: string; region: Box };

/** What a figure is about. */
type Topic = 'everything' | 'directions' | 'padas';

type Contents = { plan: Marks; layers: Layers; labelRoom: Size } & Pick<Presentation, 'forward' | 'wallNumbers'>;

const ONE_RING: Size = { width: 56, height: 42 };
const TWO_RINGS: Size = { width: 82, height: 60 };

/** A figure about one layer always draws it, since its table follows. Otherwise the project's choice holds. */
function contentsOf(project: Project, topic: Topic): Contents {
  const { layers } = project;
  switch (topic) {
    case 'everything':
      return { plan: project, layers, labelRoom: TWO_RINGS, forward: ['directions', 'padas', 'brahmasthan'] };
    case 'directions':
      return {
        plan: project,
        layers: { ...layers, directions: true, padas: false },
        labelRoom: ONE_RING,
        forward: ['directions', 'brahmasthan'],
      };
    case 'padas':
      return {
        plan: { ...project, details: [] },
        layers: { directions: false, padas: true, brahmasthan: false },
        labelRoom: ONE_RING,
        forward: ['padas'],
        wallNumbers: true,
      };
  }
}

/** As wide as `room`, and only as tall as the floor needs. */
export function figureOf({ project, analysis, words, hasLegend }: Report, topic: Topic, room: Size): Figure {
  const { plan, layers, labelRoom, ...shown } = contentsOf(project, topic);
  const size = { width: room.width, height: Math.min(room.height, heightToFill(plan.points, room.width, labelRoom)) };
  const camera = frameOutline(plan.points, size, labelRoom);
  const { grid, perimeter } = analysis;
  const presentation = { perimeter, ...shown };
  return {
    size,
    camera,
    scene: buildScene({ plan, closed: true, grid, layers, words, camera, viewport: size, presentation }),
    legend: hasLegend ? legendOf({ plan, layers, words }) : [],
  };
}

/** The part of the plan's image that the figures show, or null when the boundary was drawn clear of it. */
export function regionShown({ planWidthPx, planHeightPx }: Project, figures: Figure[]): Box | null {
  const page = { width: planWidthPx, height: planHeightPx };
  const regions = figures.flatMap(({ camera, size }) => visibleRegion(camera, size, page) ?? []);
  return regions.length ? boundingBox(regions.flatMap(cornersOf)) : null;
}

export function cropBox({ camera }: Figure, { region }: PlanCrop): Box<'screen'> {
  return { ...toScreen(camera, region), width: region.width * camera.zoom, height: region.height * camera.zoom };
}
