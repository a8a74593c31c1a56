import { contextAfter } from './editor-state';
import type { Hint, Notice, Preview, ToolContext, ToolName } from './tool';
import { toolNamed } from './toolbox';

const noticeHint = ({ kind, text }: Notice): Hint => ({ text, alarming: kind === 'refusal' });

/** What the finger would do, or what has just happened, or else what to do next. */
export function hintFor(tool: ToolName, context: ToolContext, notice: Notice | null, preview: Preview | null): Hint {
  const { t } = context;
  const { hint, passing } = toolNamed(tool);
  // A tool that comes up by itself must still ask its question.
  if (!preview?.focus && passing && notice?.kind === 'undoable')
    return { text: `${notice.text} ${hint(context).text}` };
  if (!preview?.focus) return notice ? noticeHint(notice) : hint(context);
  if (preview.deleting) return { text: t('editor.outline.releaseToDelete'), alarming: true };
  if (preview.notice) return noticeHint(preview.notice);
  return preview.clickedSquare ? { text: t('editor.outline.square') } : hint(contextAfter(context, preview));
}
