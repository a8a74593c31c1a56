import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vastu Floor Plan',
  slug: 'vastu-floor-plan',
  scheme: 'vastufloorplan',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
};

export default config;
