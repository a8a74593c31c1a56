import type { CutSides } from '@/lib/detect/detect-boundary';
import type { Box, Size } from '@/lib/geometry/box';
import { toPlan } from '@/lib/geometry/camera';
import { clamp } from '@/lib/geometry/scalar';
import type { PlanView } from '@/types/plan-touch';

/** The whole pixels of the page that are on screen, and on which sides the page goes on beyond them. */
export function visibleRegion({ camera, viewport }: PlanView, page: Size): { region: Box; cut: CutSides } {
  const from = toPlan(camera, { x: 0, y: 0 });
  const to = toPlan(camera, { x: viewport.width, y: viewport.height });
  const left = clamp(Math.floor(from.x), 0, page.width - 1);
  const top = clamp(Math.floor(from.y), 0, page.height - 1);
  const right = clamp(Math.ceil(to.x), left + 1, page.width);
  const bottom = clamp(Math.ceil(to.y), top + 1, page.height);
  return {
    region: { x: left, y: top, width: right - left, height: bottom - top },
    cut: { left: left > 0, top: top > 0, right: right < page.width, bottom: bottom < page.height },
  };
}
