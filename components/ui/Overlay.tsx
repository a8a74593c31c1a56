import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSingleTap } from '@/lib/hooks/use-single-tap';
import { BACKDROP } from '@/lib/theme/palette';

type Props = {
  label: string;
  place: 'center' | 'flex-end';
  visible?: boolean;
  /** The backdrop was tapped. */
  onBackdrop?: () => void;
  /** Android's back button, or Escape. */
  onRequestClose: () => void;
  onShow?: () => void;
  onDismiss?: () => void;
  children: ReactNode;
};

export function Overlay({ label, place, onBackdrop, children, ...modal }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const pressBackdrop = useSingleTap(onBackdrop, label);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      {...modal}
    >
      {/* Collapsed, a phone would make this view a sibling of the backdrop, and it would take the backdrop's taps. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        collapsable={false}
        style={[styles.stage, { justifyContent: place }]}
      >
        {children}
        {/* Last, because a browser focuses the first thing in a modal. */}
        <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={pressBackdrop} style={styles.backdrop} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, zIndex: -1 },
  stage: { flex: 1, alignItems: 'center', backgroundColor: BACKDROP },
});
