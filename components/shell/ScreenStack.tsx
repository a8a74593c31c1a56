import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePalette } from '@/lib/hooks/use-palette';

import { ScreenBoundary } from './ScreenBoundary';

// On iOS a swipe to the right goes back, which would take over a pan of the plan.
const SCREENS_WITH_A_PLAN = ['projects/[id]', 'analysis'];

export function ScreenStack(): ReactElement {
  const { page } = usePalette();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: page },
        gestureEnabled: !SCREENS_WITH_A_PLAN.includes(route.name),
      })}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    />
  );
}
