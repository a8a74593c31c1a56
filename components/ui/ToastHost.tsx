import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToast } from '@/lib/stores/toast';
import { FLOATING_SHADOW, RADIUS, SPACE, WIDE_SCREEN } from '@/lib/theme/measures';

import { Notice } from './Notice';
import { RiseIn } from './RiseIn';

const SHOWN_MS = { success: 3000, danger: 7000 };

export function ToastHost(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.stage, { bottom: bottom + 96 }]}>
      <RiseIn key={toast.message} style={styles.toast}>
        <Notice {...toast} />
      </RiseIn>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: SPACE.gutter, right: SPACE.gutter, alignItems: 'center', pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: WIDE_SCREEN, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
});
