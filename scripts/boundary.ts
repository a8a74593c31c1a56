// Reads one job a line from standard input, and prints the boundary that the Editor would end with, in the image's pixels.
import { createInterface } from 'node:readline';

import { settleWalls } from '@/lib/detect/settle/settle-walls';
import type { Point } from '@/lib/geometry/point';
import { planPixelsOf } from '@/scripts/support/plan-pixels';

/** Corners tapped at `zoom` screen points to a pixel. */
type Job = { file: string; zoom: number; corners: Point[] };

async function boundaryFor(job: Job): Promise<Point[] | null> {
  const plan = await planPixelsOf(job.file);
  const tapped = job.corners.map((at) => ({ at, zoom: job.zoom }));
  return (await settleWalls(plan, tapped)) ?? job.corners;
}

async function main(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify({ polygon: await boundaryFor(JSON.parse(line)) }));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
