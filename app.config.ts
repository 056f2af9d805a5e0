import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Mês Certo',
  slug: 'mescerto',
  scheme: 'mescerto',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'pt-BR' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
};

export default config;
