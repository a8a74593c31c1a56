import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/lib/hooks/use-palette';

/** The ground of every screen: clear of the system bars and the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearOfBars = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  // The keyboard covers the bottom bar, so the room kept for that is given back.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View style={[styles.page, clearOfBars]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({ page: { flex: 1, backgroundColor: palette.page } }));
