import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScreenStack } from '@/components/shell/ScreenStack';
import { ICON_FONT } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/ToastHost';
import { queryClient } from '@/lib/hooks/query-client';
import { usePalette } from '@/lib/hooks/use-palette';
import { useStartUp } from '@/lib/hooks/use-start-up';
import { i18n } from '@/lib/i18n';
import { DARK } from '@/lib/theme/palette';

export default function AppLayout(): ReactElement | null {
  const ready = useStartUp(ICON_FONT);
  const palette = usePalette();
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={palette === DARK ? 'light' : 'dark'} />
          <ScreenStack />
          <ToastHost />
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
