import { NamesScreen } from '@/screens/settings/NamesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Names: { screen: NamesScreen, linking: 'settings/names' },
};
