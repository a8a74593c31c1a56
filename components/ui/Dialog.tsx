import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/lib/theme/measures';

import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onShow?: () => void;
  children?: ReactNode;
};

/** Render it to show it. A tap on the backdrop does nothing, so typed text is not lost by accident. */
export function Dialog({
  title,
  message,
  confirmLabel,
  destructive,
  onConfirm,
  onCancel,
  onShow,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} place="center" onShow={onShow} onRequestClose={onCancel}>
      <Card style={[styles.dialog, { marginTop: top + 8, marginBottom: bottom + 8 }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message !== undefined && <Text ink="mutedText">{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button kind="plain" label={t('common.cancel')} onPress={onCancel} style={styles.button} />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '92%',
    maxWidth: 380,
    flexShrink: 1,
    padding: SPACE.gutter,
    gap: SPACE.between,
    borderRadius: RADIUS.dialog,
  },
  content: { gap: SPACE.between, padding: 2 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
