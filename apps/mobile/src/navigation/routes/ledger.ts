import { ContactFormScreen } from '@/screens/ledger/ContactFormScreen';
import { ContactLedgerScreen } from '@/screens/ledger/ContactLedgerScreen';
import { EditEntryScreen } from '@/screens/ledger/EditEntryScreen';
import { NewEntryScreen } from '@/screens/ledger/NewEntryScreen';
import { SharedLinksScreen } from '@/screens/ledger/SharedLinksScreen';
import { VoiceEntryScreen } from '@/screens/ledger/VoiceEntryScreen';
import { route } from '../route';

export const ledgerRoutes = {
  ContactForm: route(() => ContactFormScreen, 'contact-form'),
  ContactLedger: route(() => ContactLedgerScreen, 'contact/:contactId'),
  NewEntry: route(() => NewEntryScreen, 'contact/:contactId/entry/:direction'),
  EditEntry: route(() => EditEntryScreen, 'entry/:documentId'),
  VoiceEntry: route(() => VoiceEntryScreen, 'voice'),
  SharedLinks: route(() => SharedLinksScreen, 'shared-links'),
};
