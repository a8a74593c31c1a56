import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { setNorth } from '@/lib/editor/tools/north';
import { useTypedNorth } from '@/lib/hooks/use-typed-north';
import { useTypedValue } from '@/lib/hooks/use-typed-value';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { SIGNED_KEYPAD } from '@/lib/platform/keypad';
import { parseAngle } from '@/lib/units/parse-angle';
import { typedAngle } from '@/lib/validations/typed-values';

import { NorthDial } from './NorthDial';

/** Follows the dial by itself, so that a turn does not redraw the whole panel. */
function AngleField({ value, ...field }: ComponentProps<typeof Field>): ReactElement {
  const turningTo = useEditorState(({ live }) => live?.work?.drawing.northDeg);
  return <Field {...field} value={turningTo === undefined ? value : String(turningTo)} />;
}

export function NorthPanel(): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const { northDeg, northSet, boundary } = useEditorState(({ history }) => history.present.drawing);
  const turnTo = (angle: number): void => editor.apply((work) => setNorth(work, angle));
  const { input, submit, edited } = useTypedValue(typedAngle, String(northDeg), turnTo);
  const typed = parseAngle(input.value);

  // Looking at the field confirms nothing, but what is typed there is never dropped.
  const unsaved = edited ? typed : null;
  const keepTyped = (): void => {
    if (unsaved !== null) turnTo(unsaved);
  };
  useTypedNorth(() => unsaved);

  // Not left to the form: the tap may blur the field, which restarts the form, and that drops a submit under way.
  const finish = (): void => {
    if (typed === null) submit();
    else editor.apply((work) => ({ ...setNorth(work, typed), tool: editor.getState().drawingTool }));
  };

  return (
    <View style={styles.row}>
      <NorthDial />
      <View style={styles.column}>
        <AngleField
          {...input}
          label={t('editor.north.field')}
          keyboardType={SIGNED_KEYPAD}
          returnKeyType="done"
          selectTextOnFocus
          onBlur={keepTyped}
          beside={
            boundary.closed && (
              <Button
                kind="plain"
                label={t('editor.north.fromWall')}
                onPress={() => editor.chooseTool('facing')}
                style={styles.facing}
              />
            )
          }
        />
        <Button label={t(northSet || edited ? 'editor.done' : 'editor.north.isUp')} onPress={finish} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { flex: 1, gap: 8 },
  facing: { flexShrink: 1, maxWidth: '55%', paddingHorizontal: 8, paddingVertical: 0 },
});
