import { ApprovePhoneScreen } from '@/screens/account/ApprovePhoneScreen';
import { ChangeNumberScreen } from '@/screens/account/ChangeNumberScreen';
import { EarlierBooksScreen } from '@/screens/account/EarlierBooksScreen';
import { NamesScreen } from '@/screens/account/NamesScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { SignedInPhonesScreen } from '@/screens/account/SignedInPhonesScreen';
import { route } from '../route';

export const accountRoutes = {
  Settings: route(() => SettingsScreen, 'settings'),
  Names: route(() => NamesScreen, 'settings/names'),
  ChangeNumber: route(() => ChangeNumberScreen, 'settings/number'),
  SignedInPhones: route(() => SignedInPhonesScreen, 'settings/phones'),
  ApprovePhone: route(() => ApprovePhoneScreen, 'settings/approve'),
  EarlierBooks: route(() => EarlierBooksScreen, 'settings/earlier-books'),
};
