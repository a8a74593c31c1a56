// Prints one JSON line for each image named: the outline that the app would propose, in the image's own pixels.
import { detectBoundary } from '@/lib/detect/detect-boundary';
import { runToEnd } from '@/lib/detect/testing/run-to-end';
import { readWorkingPixels } from '@/scripts/support/working-pixels';

async function main(): Promise<void> {
  for (const file of process.argv.slice(2)) {
    const { pixels, original } = await readWorkingPixels(file);
    const start = performance.now();
    const outline = runToEnd(detectBoundary(pixels));
    const ms = Math.round(performance.now() - start);
    const polygon = outline?.map(({ x, y }) => ({
      x: (x * original.width) / pixels.width,
      y: (y * original.height) / pixels.height,
    }));
    console.log(JSON.stringify({ file, polygon: polygon ?? null, ms }));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
