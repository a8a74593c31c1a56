import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { themedStyles, usePalette } from '@/lib/hooks/use-palette';
import { selectText } from '@/lib/platform/text-selection/text-selection';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/measures';

import { LiveInput } from './LiveInput';
import { LiveText } from './LiveText';
import { fontOf, Text } from './Text';

type Props = TextInputProps & {
  ref?: RefObject<TextInput | null>;
  label: string;
  value: string;
  /** Shown over the value while a finger is changing that. */
  liveText?: SharedValue<string>;
  error?: string;
  /** Shown under the input while there is no error. */
  help?: string;
  /** Stands to the right of the input. */
  beside?: ReactNode;
};

/** A labelled input. With `maxLength` it has a counter, and with `multiline` it fills its parent. */
export function Field({
  label,
  error,
  help,
  beside,
  style,
  ref,
  liveText,
  selectTextOnFocus,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { fontFamily, fontSize } = fontOf('input', input.value);
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  // With React Native's own prop, Android selects again at the next layout, and the second digit replaces the first.
  const onFocus: Props['onFocus'] = (event) => {
    if (selectTextOnFocus && inputRef.current) selectText(inputRef.current, input.value.length);
    input.onFocus?.(event);
  };
  const look: TextInputProps = {
    textAlignVertical: input.multiline ? 'top' : undefined,
    'aria-label': label,
    placeholderTextColor: palette.mutedText,
    style: [styles.input, { fontFamily, fontSize }, error !== undefined && styles.refused, style],
  };
  return (
    <View style={[styles.field, input.multiline && styles.filling]}>
      <View style={styles.row}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        {input.maxLength !== undefined && (
          <Text variant="caption" ink="mutedText">
            {t('common.counter', { used: input.value.length, most: input.maxLength })}
          </Text>
        )}
      </View>
      <View style={[styles.row, input.multiline && styles.filling]}>
        <TextInput {...look} {...input} ref={inputRef} onFocus={onFocus} />
        {/* Over the input, which must keep its focus: a keyboard that closed would move things under the finger. */}
        {liveText && (
          <LiveInput style={[look.style, StyleSheet.absoluteFill]} text={liveText} testID="live-text" aria-hidden />
        )}
        {beside}
      </View>
      {error !== undefined && (
        <LiveText variant="caption" ink="danger" role="alert">
          {error}
        </LiveText>
      )}
      {error === undefined && help !== undefined && (
        <LiveText variant="caption" ink="mutedText">
          {help}
        </LiveText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  filling: { flex: 1, alignItems: 'stretch' },
  label: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.input,
    backgroundColor: palette.page,
    color: palette.text,
    outlineColor: palette.primary,
  },
  refused: { borderColor: palette.danger, outlineColor: palette.danger },
}));
