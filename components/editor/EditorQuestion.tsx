import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Segmented } from '@/components/ui/Segmented';
import { TextPrompt } from '@/components/ui/TextPrompt';
import { ToggleChip } from '@/components/ui/ToggleChip';
import type { Question } from '@/lib/editor/tool';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { MEASURE_KEYPAD } from '@/lib/platform/system-ui';

/** So few options stand beside the field. More go beneath, and are then often all that is wanted. */
const MOST_BESIDE = 2;

function TextQuestion({ question }: { question: Extract<Question<unknown>, { kind: 'text' }> }): ReactElement {
  const { editor } = useWorkspace();
  const { title, message, initial, choice } = question;
  const [chosen, setChosen] = useState(choice?.value ?? '');
  const { measure, ...field } = question.field(chosen);
  const isBeneath = choice !== undefined && choice.options.length > MOST_BESIDE;
  const beside = choice && !isBeneath && <Segmented compact {...choice} value={chosen} onChange={setChosen} />;
  return (
    <TextPrompt
      {...{ title, message, initial }}
      field={{ ...field, ...(measure && MEASURE_KEYPAD), beside, autoFocus: !isBeneath }}
      schema={question.answer(chosen)}
      echo={({ echo }) => echo}
      onSubmit={({ outcome }) => editor.apply(outcome)}
      onCancel={() => editor.apply({})}
    >
      {isBeneath && (
        <View role="radiogroup" aria-label={choice.label} style={styles.options}>
          {choice.options.map(({ value, label }) => (
            <ToggleChip
              key={value}
              role="radio"
              label={label}
              caption={label}
              on={value === chosen}
              onChange={() => setChosen(value)}
              style={styles.option}
            />
          ))}
        </View>
      )}
    </TextPrompt>
  );
}

/** The dialog for whatever the tool needs to know. */
export function EditorQuestion(): ReactElement | null {
  const { editor } = useWorkspace();
  const question = useEditorState((state) => state.question);
  if (question?.kind !== 'confirm') return question && <TextQuestion question={question} />;
  const { title, message, confirmLabel, confirmed } = question;
  return (
    <Dialog
      {...{ title, message, confirmLabel }}
      destructive
      onConfirm={() => editor.apply(confirmed)}
      onCancel={() => editor.apply({})}
    />
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { flexGrow: 1, minWidth: '30%' },
});
