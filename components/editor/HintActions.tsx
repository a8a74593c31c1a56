import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { deleteItem, selectedIn, selectedItem } from '@/lib/editor/items';
import { acceptBoundary, replacingLosesWork } from '@/lib/editor/tools/boundary';
import { redraw, sketchOf } from '@/lib/editor/work';
import { useEditorState, useLabelWords, useWorkspace } from '@/lib/hooks/use-workspace';
import { nameOf } from '@/lib/readings/wording';

/** The buttons beside the hint: whatever can be done about what it says. */
export function HintActions(): ReactElement | null {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const words = useLabelWords();
  const { tool, work, selection, message, proposal } = useEditorState(
    useShallow(({ tool, history, selection, message, detection }) => ({
      tool,
      selection,
      message,
      work: history.present,
      proposal: detection && 'proposal' in detection ? detection.proposal : null,
    })),
  );
  const sketched = sketchOf(work, tool).length;
  const item = selectedItem(work.drawing, selection);

  if (message && message.kind !== 'refused') {
    return <Button kind="plain" label={t('editor.undo')} onPress={editor.undo} />;
  }
  if (tool === 'detect') {
    const leave = (): void => editor.chooseTool(editor.getState().drawingTool);
    if (!proposal) return <Button kind="plain" label={t('common.cancel')} onPress={leave} />;
    const accept = (): void =>
      editor.apply(
        replacingLosesWork(work)
          ? { question: { about: 'replacing-boundary', proposal } }
          : acceptBoundary(work, proposal),
      );
    return (
      <>
        <IconButton icon="close" label={t('editor.discard')} onPress={leave} />
        <Button label={t('editor.accept')} onPress={accept} />
      </>
    );
  }
  if (sketched) {
    return (
      <>
        <IconButton
          icon="close"
          label={t('editor.discard')}
          onPress={() => editor.apply({ work: { ...work, sketch: null } })}
        />
        {tool === 'scale' && sketched === 2 && (
          <Button label={t('editor.scale.enter')} onPress={() => editor.apply({ question: { about: 'length' } })} />
        )}
      </>
    );
  }
  if (selection && item) {
    const detail = selectedIn(work.drawing, 'details', selection);
    const edit = (): void =>
      editor.apply({ question: detail ? { about: 'detail', detail } : { about: 'label', list: selection.list, item } });
    const remove = (): void => editor.apply(deleteItem(work, selection, nameOf(item, words)));
    return (
      <>
        <IconButton icon="pencil-outline" label={t('editor.edit')} onPress={edit} />
        <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove} />
        <IconButton icon="check" label={t('editor.done')} onPress={() => editor.apply({ selection: null })} />
      </>
    );
  }
  if (tool === 'pin' || tool === 'room') {
    const kinds = (['pin', 'room'] as const).map((value) => ({ value, label: t(`editor.tools.${value}`) }));
    return (
      <Segmented compact label={t('editor.tools.detail')} options={kinds} value={tool} onChange={editor.chooseTool} />
    );
  }
  if (tool === 'boundary' && work.drawing.boundary.closed && !message) {
    const ask = (): void => editor.apply({ question: { about: 'clearing-boundary' } });
    return <IconButton icon="trash-can-outline" label={t('editor.clear.action')} onPress={ask} />;
  }
  if (tool === 'scale' && work.drawing.scaleMetresPerPx) {
    const remove = (): void => editor.apply({ work: redraw(work, { scaleMetresPerPx: null }) });
    return <IconButton icon="trash-can-outline" label={t('editor.scale.remove')} onPress={remove} />;
  }
  return null;
}
