import type { Bearing, ImageAngle } from '@/lib/geometry/angle';
import type { Drawing } from '@/types/project';

import type { Outcome, ToolButton, ToolContext } from './tool';

/** `northFacingDeg` is the bearing of the wall that it was worked out from. */
export function setNorth(drawing: Drawing, northDeg: ImageAngle, northFacingDeg: Bearing | null = null): Outcome {
  const unchanged = drawing.northSet && drawing.northDeg === northDeg && northFacingDeg === null;
  return unchanged ? {} : { changes: { northDeg, northSet: true, northFacingDeg } };
}

export function backToDialButton({ t }: ToolContext): ToolButton {
  return { icon: 'close', label: t('common.cancel'), press: () => ({ next: 'north' }) };
}
