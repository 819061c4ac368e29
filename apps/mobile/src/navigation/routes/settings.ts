import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
};
