import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { loadAsync, type FontSource } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { outbox } from '@/lib/platform/outbox/outbox';
import { finishAutosaves } from '@/lib/stores/autosave';
import { usePreferences } from '@/lib/stores/preferences';

const TEXT_FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
};

void preventAutoHideAsync();

/** True once fonts and preferences are in, so that the first screen never shows in the wrong theme or type. */
export function useStartUp(iconFont: Record<string, FontSource>): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    outbox.empty();
    const loads = [loadAsync({ ...TEXT_FONTS, ...iconFont }), usePreferences.persist.rehydrate(), finishAutosaves()];
    void Promise.allSettled(loads).then(() => {
      setReady(true);
      hide();
    });
    // Another browser tab may have changed them, and this one's next change would undo that.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void usePreferences.persist.rehydrate();
    });
    return () => listener.remove();
  }, [iconFont]);
  return ready;
}
