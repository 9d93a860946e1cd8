import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Faodoi',
  slug: 'faodoi',
  scheme: 'faodoi',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router', '@maplibre/maplibre-react-native'],
};

export default config;
