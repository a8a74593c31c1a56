import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { TextPrompt } from '@/components/ui/TextPrompt';
import { LIMITS } from '@/lib/constants/limits';
import { putItem } from '@/lib/editor/items';
import { saveDetail } from '@/lib/editor/tools/areas';
import { acceptBoundary, clearBoundary } from '@/lib/editor/tools/boundary';
import { setScale } from '@/lib/editor/tools/scale';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { typedLabel } from '@/lib/validations/typed-values';

import { DetailDialog } from './DetailDialog';
import { LengthDialog } from './LengthDialog';

/** The dialog for whatever the tool needs to know. */
export function EditorQuestion(): ReactElement | undefined {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const question = useEditorState((state) => state.question);
  const work = useEditorState(({ history }) => history.present);
  const dismiss = (): void => editor.apply({});
  const doorsLost = t('editor.doorsLost', { count: work.drawing.doors.length });

  switch (question?.about) {
    case 'detail':
      return (
        <DetailDialog
          detail={question.detail}
          onSave={(detail) => editor.apply(saveDetail(work, detail))}
          onCancel={dismiss}
        />
      );
    case 'length':
      return <LengthDialog onSave={(metres) => editor.apply(setScale(work, metres))} onCancel={dismiss} />;
    case 'label':
      return (
        <TextPrompt
          title={t('editor.edit')}
          field={{ label: t('editor.label.field'), maxLength: LIMITS.labelLength }}
          initial={question.item.label}
          schema={typedLabel}
          onSubmit={(label) => editor.apply(putItem(work, question.list, { ...question.item, label }))}
          onCancel={dismiss}
        />
      );
    case 'clearing-boundary':
      return (
        <Dialog
          title={t('editor.clear.title')}
          message={doorsLost}
          confirmLabel={t('editor.clear.confirm')}
          destructive
          onConfirm={() => editor.apply(clearBoundary)}
          onCancel={dismiss}
        />
      );
    case 'replacing-boundary':
      return (
        <Dialog
          title={t('editor.replace.title')}
          message={`${t('editor.replace.message')} ${doorsLost}`}
          confirmLabel={t('editor.replace.confirm')}
          destructive
          onConfirm={() => editor.apply(acceptBoundary(work, question.proposal))}
          onCancel={dismiss}
        />
      );
  }
}
