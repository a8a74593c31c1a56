import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import type { Controls } from '@/lib/editor/tool';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';

import { ToolButtonView } from './ToolButtonView';

/** The buttons beside the hint: whatever can be done about what it says. */
export function HintActions({ controls: { buttons = [], choice } }: { controls: Controls<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const noticeKind = useEditorState(({ notice }) => notice?.kind);
  const dismiss = <ToolButtonView button={{ icon: 'check', label: t('editor.understood'), press: () => ({}) }} />;

  if (noticeKind === 'advice') return dismiss;
  if (noticeKind === 'undoable') return <Button kind="plain" label={t('editor.undo')} onPress={editor.undo} />;
  return (
    <>
      {choice && (
        <Segmented
          compact
          label={choice.label}
          options={choice.options}
          value={choice.value}
          onChange={(value) => editor.apply(choice.choose(value))}
        />
      )}
      {buttons.map((button) => (
        <ToolButtonView key={button.label} button={button} />
      ))}
    </>
  );
}
