import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/lib/hooks/use-palette';
import { RADIUS } from '@/lib/theme/measures';
import type { Tone } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message, with room for a button at its right. How an action ended is announced. */
export function Notice({
  message,
  tone,
  children,
}: {
  message: string;
  tone: Tone;
  children?: ReactNode;
}): ReactElement {
  const Message = tone === 'danger' || tone === 'success' ? LiveText : Text;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette().tint[tone] }]}
    >
      <Icon name={ICONS[tone]} size={18} ink={tone} />
      <Message ink={tone} style={styles.message}>
        {message}
      </Message>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12, borderRadius: RADIUS.card },
  message: { flex: 1 },
});
