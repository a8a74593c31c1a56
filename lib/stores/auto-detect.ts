import { detectBoundary } from '@/lib/detect/detect-boundary';
import { visibleRegion } from '@/lib/editor/visible-region';
import { refuse, type Refusal } from '@/lib/editor/work';
import { ontoPage } from '@/lib/editor/reach';
import { files } from '@/lib/platform/files';
import { readPixels } from '@/lib/platform/pixels';
import type { PlanView } from '@/types/plan-touch';
import type { Project } from '@/types/project';

import type { Editor } from './editor';

/** Reading the pixels is about this much of the wait. */
const READING = 0.25;

const letScreenAnswer = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Looks for a boundary in what is on screen. Anything that clears the editor's `detection` cancels it. */
export async function autoDetect(editor: Editor, project: Project, view: PlanView): Promise<void> {
  let mine = { progress: 0 };
  const cancelled = (): boolean => editor.getState().detection !== mine;
  const report = (progress: number): void => editor.setState({ detection: (mine = { progress }) });
  const fail = (refusal: Refusal): void => {
    editor.chooseTool('boundary');
    editor.apply(refuse(refusal));
  };

  editor.chooseTool('detect');
  report(0);
  try {
    const page = { width: project.planWidthPx, height: project.planHeightPx };
    const { region, cut } = visibleRegion(view, page);
    const pixels = await readPixels(await files.uriOf(project.planFileUri), region);
    const stages = detectBoundary(pixels, cut);
    while (!cancelled()) {
      const stage = stages.next();
      if (!stage.done) {
        report(READING + (1 - READING) * stage.value);
        await letScreenAnswer();
      } else if (stage.value) {
        const [across, down] = [region.width / pixels.width, region.height / pixels.height];
        const proposal = stage.value.map(({ x, y }) =>
          ontoPage({ x: region.x + x * across, y: region.y + y * down }, page),
        );
        editor.setState({ detection: { proposal } });
      } else {
        fail('no-boundary-found');
      }
    }
  } catch {
    if (!cancelled()) fail('detect-failed');
  }
}
