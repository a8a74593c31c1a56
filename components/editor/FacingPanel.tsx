import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { setNorth } from '@/lib/editor/tools/north';
import { useTypedNorth } from '@/lib/hooks/use-typed-north';
import { useTypedValue } from '@/lib/hooks/use-typed-value';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { SIGNED_KEYPAD } from '@/lib/platform/keypad';
import { formatDegrees } from '@/lib/units/format';
import { parseAngle } from '@/lib/units/parse-angle';
import { typedAngle } from '@/lib/validations/typed-values';
import { northFromFacing } from '@/lib/vastu/facing';

/** Sets north from the bearing that a tapped wall faces. */
export function FacingPanel(): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const wall = useEditorState((state) => state.facingWall);
  const points = useEditorState(({ history }) => history.present.drawing.points);
  const northFor = (facing: number | null): number | null =>
    wall === null || facing === null ? null : northFromFacing(points, wall, facing);

  const { input, submit } = useTypedValue(typedAngle, '', (facing) => {
    const north = northFor(facing);
    if (north !== null) editor.apply((work) => ({ ...setNorth(work, north), tool: 'north' }));
  });
  const north = northFor(parseAngle(input.value));

  // Once the panel has said what north will be, only Cancel takes that back.
  const cancelled = useRef(false);
  const cancel = (): void => {
    cancelled.current = true;
    editor.chooseTool('north');
  };
  useTypedNorth(() => (cancelled.current ? null : north));

  return (
    <View style={styles.panel}>
      <Field
        {...input}
        label={t('editor.north.facing')}
        help={
          north === null ? t('editor.north.facingHelp') : t('editor.north.facingEcho', { angle: formatDegrees(north) })
        }
        keyboardType={SIGNED_KEYPAD}
        returnKeyType="done"
        beside={
          <>
            <IconButton icon="close" label={t('common.cancel')} onPress={cancel} />
            <Button label={t('editor.north.set')} disabled={wall === null} onPress={submit} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { minHeight: 92 } });
