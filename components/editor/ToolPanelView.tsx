import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Field } from '@/components/ui/Field';
import type { ToolButton, ToolField, ToolPanel } from '@/lib/editor/tool';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { MEASURE_KEYPAD, SIGNED_KEYPAD } from '@/lib/platform/system-ui';
import { watchPreview } from '@/lib/stores/editor-touch';
import { SPACE } from '@/lib/theme/measures';

import { HintLine } from './HintLine';
import { NorthDial } from './NorthDial';
import { ToolButtonView } from './ToolButtonView';

function ButtonRow({ buttons, compact }: { buttons: ToolButton<unknown>[]; compact: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <ToolButtonView key={button.label} button={button} compact={compact} style={!button.icon && styles.filling} />
      ))}
    </View>
  );
}

/** A refusal is shown here, beside what was typed. */
function PanelField({
  field: { measure, type, submit, value, ...field },
}: {
  field: ToolField<unknown>;
}): ReactElement {
  const { editor } = useWorkspace();
  const error = useEditorState(({ notice }) => (notice?.kind === 'refusal' ? notice.text : undefined));
  const isTurning = useStore(editor.preview, (preview) => preview !== null);
  const turningTo = useSharedValue(value);
  useLayoutEffect(
    () => watchPreview(editor, ({ changes }) => turningTo.set(String(changes?.northDeg ?? value))),
    [editor, turningTo, value],
  );
  return (
    <Field
      {...field}
      {...(measure ? MEASURE_KEYPAD : { keyboardType: SIGNED_KEYPAD })}
      value={value}
      liveText={isTurning ? turningTo : undefined}
      error={error}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={(text) => editor.apply(type(text))}
      onSubmitEditing={() => editor.apply(submit())}
    />
  );
}

/** What a tool shows in place of the toolbar. */
export function ToolPanelView({ panel }: { panel: ToolPanel<unknown> }): ReactElement {
  const { turnDial, field, underField, rows } = panel;
  return (
    <View style={styles.panel}>
      <View style={[styles.hint, rows.length === 1 && styles.twoLines]}>
        <HintLine refusals={!field} />
      </View>
      {field && (
        <View style={styles.entry}>
          {turnDial && <NorthDial turnTo={turnDial} />}
          <View style={styles.column}>
            <PanelField field={field} />
            {underField && <ButtonRow buttons={underField} compact />}
          </View>
        </View>
      )}
      {rows.map((buttons, index) => (
        <ButtonRow key={index} buttons={buttons} compact={buttons.length > 2} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    gap: 6,
    paddingHorizontal: SPACE.between,
    paddingTop: 6,
    paddingBottom: 10,
  },
  hint: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  twoLines: { minHeight: 40 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  column: { flex: 1, gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  filling: { flexGrow: 1, flexShrink: 1 },
});
