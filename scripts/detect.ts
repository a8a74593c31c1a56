// Prints one JSON line for each image named: the outline that the app would propose, in the image's own pixels.
import { proposeBoundary } from '@/lib/detect/proposal';
import { planPixelsOf } from '@/scripts/support/plan-pixels';

async function main(): Promise<void> {
  for (const file of process.argv.slice(2)) {
    const plan = await planPixelsOf(file);
    const start = performance.now();
    const { outline } = await proposeBoundary(plan, { x: 0, y: 0, ...plan.page }, async () => {});
    console.log(JSON.stringify({ file, polygon: outline, ms: Math.round(performance.now() - start) }));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
