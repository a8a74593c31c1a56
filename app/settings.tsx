import type { ReactElement } from 'react';

import { SettingsScreen } from '@/components/settings/SettingsScreen';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen />;
}
