import { NamesScreen } from '@/screens/settings/NamesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { route } from '../route';

export const settingsRoutes = {
  Settings: route(() => SettingsScreen, 'settings'),
  Names: route(() => NamesScreen, 'settings/names'),
};
