import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { Outcome } from '@/lib/editor/tool';
import { asImageAngle, pointAtAngle, rounded, turnedBy, type ImageAngle } from '@/lib/geometry/angle';
import type { ScreenPoint } from '@/lib/geometry/point';
import { usePalette } from '@/lib/hooks/use-palette';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { formatDegrees } from '@/lib/units/format';

import { dialGesture } from './dial-gesture';

const SIZE = 112;
const RADIUS = SIZE / 2;
const MIDDLE: ScreenPoint = { x: RADIUS, y: RADIUS };
const KNOB = 26;

const at = (angle: number, length: number): string => {
  const { x, y } = pointAtAngle(MIDDLE, asImageAngle(angle), length);
  return `${x} ${y}`;
};
const TICKS = Array.from(
  { length: 16 },
  (_, i) => `M${at(i * 22.5, RADIUS - 3)}L${at(i * 22.5, RADIUS - (i % 4 ? 7 : 12))}`,
).join('');
const needle = (angle: number): string => `M${at(angle, RADIUS - KNOB - 2)}L${at(angle + 90, 6)}L${at(angle - 90, 6)}Z`;

export function NorthDial({ turnTo }: { turnTo: (angle: ImageAngle) => Outcome<unknown> }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { editor } = useWorkspace();
  const northDeg = useEditorState(({ history }) => history.present.northDeg);

  // How far a finger has turned it beyond the drawing's north, which is React's to draw.
  const ahead = useSharedValue(0);
  useLayoutEffect(
    () => editor.preview.subscribe((preview) => ahead.set((preview?.changes?.northDeg ?? northDeg) - northDeg)),
    [editor, ahead, northDeg],
  );
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${ahead.get()}deg` }] }));

  const gesture = useMemo(() => dialGesture(editor, MIDDLE, turnTo), [editor, turnTo]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // iOS does not know the role "slider", and VoiceOver could not turn the dial.
        accessibilityRole="adjustable"
        aria-label={t('editor.north.dial')}
        aria-valuemin={0}
        aria-valuemax={360}
        aria-valuenow={Math.round(northDeg)}
        aria-valuetext={formatDegrees(northDeg)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          editor.apply(turnTo(rounded(turnedBy(northDeg, nativeEvent.actionName === 'increment' ? 1 : -1))))
        }
      >
        <Svg width={SIZE} height={SIZE} style={styles.inert}>
          <Circle cx={RADIUS} cy={RADIUS} r={RADIUS - 1} fill={palette.fill} stroke={palette.border} />
          <Path d={TICKS} stroke={palette.mutedText} />
        </Svg>
        <Animated.View style={[StyleSheet.absoluteFill, styles.inert, turned]}>
          <View style={{ transform: [{ rotate: `${northDeg}deg` }] }}>
            <Svg width={SIZE} height={SIZE}>
              <Path d={needle(180)} fill={palette.border} />
              <Path d={needle(0)} fill={palette.primary} />
            </Svg>
            <View
              style={[styles.knob, { backgroundColor: palette.primary, transform: [{ rotate: `${-northDeg}deg` }] }]}
            >
              <Text variant="strong" ink="onSolid" allowFontScaling={false}>
                {t('editor.north.letter')}
              </Text>
            </View>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  knob: {
    position: 'absolute',
    left: RADIUS - KNOB / 2,
    top: 1,
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
