import { NamesScreen } from '@/screens/account/NamesScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { route } from '../route';

export const accountRoutes = {
  Settings: route(() => SettingsScreen, 'settings'),
  Names: route(() => NamesScreen, 'settings/names'),
};
