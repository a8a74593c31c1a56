// Reads one job a line from standard input, and prints the boundary that the Editor would end with, in the image's pixels.
import { createInterface } from 'node:readline';

import { correctProposal, proposeBoundary } from '@/lib/detect/proposal';
import { settleWalls } from '@/lib/detect/settle/settle-walls';
import type { Point } from '@/lib/geometry/point';
import { planPixelsOf } from '@/scripts/support/plan-pixels';
import type { Pause } from '@/types/pixels';

/** Corners tapped at `zoom` screen points to a pixel, or taps on what auto-detect proposes for the whole page. */
type Job = { file: string } & ({ zoom: number; corners: Point[] } | { taps: Point[] });

const carryOn: Pause = async () => {};

async function boundaryFor(job: Job): Promise<Point[] | null> {
  const plan = await planPixelsOf(job.file);
  if ('corners' in job) {
    const tapped = job.corners.map((at) => ({ at, zoom: job.zoom }));
    return (await settleWalls(plan, tapped)) ?? job.corners;
  }
  let proposal = await proposeBoundary(plan, { x: 0, y: 0, ...plan.page }, carryOn);
  for (const at of job.taps) proposal = (await correctProposal(proposal, at, carryOn))?.proposal ?? proposal;
  return proposal.outline;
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
