import type { Box, Size } from '@/lib/geometry/box';
import type { Camera } from '@/lib/geometry/camera';
import type { Point } from '@/lib/geometry/point';

/** What a viewport shows while no finger is moving it. */
export type PlanView = { camera: Camera; viewport: Size };

/** A view, with what a scene needs in order to be drawn in it. Until it is `moved`, it is the fitted one. */
export type SceneView = PlanView & { overdraw: number; reserved: Box<'screen'>[]; moved: boolean };

/** Takes one finger from its landing to its lifting. `cancel` comes instead of `release` when a second finger lands. */
export type HeldTouch = { move(at: Point): void; release(at: Point): void; cancel(): void };

export type PlanTouch = {
  /** Null leaves the finger to pan the plan or, if it stays still, to tap. */
  press?(at: Point, zoom: number): HeldTouch | null;
  tap(at: Point, zoom: number): void;
};
