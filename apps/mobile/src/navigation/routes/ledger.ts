import { ContactFormScreen } from '@/screens/ledger/ContactFormScreen';
import { ContactLedgerScreen } from '@/screens/ledger/ContactLedgerScreen';
import { EditEntryScreen } from '@/screens/ledger/EditEntryScreen';
import { NewEntryScreen } from '@/screens/ledger/NewEntryScreen';
import { FixEntryScreen } from '@/screens/review/FixEntryScreen';
import { ReviewScreen } from '@/screens/review/ReviewScreen';
import { VoiceEntryScreen } from '@/screens/voice/VoiceEntryScreen';

export const ledgerRoutes = {
  ContactForm: { screen: ContactFormScreen, linking: 'contact-form' },
  ContactLedger: { screen: ContactLedgerScreen, linking: 'contact/:contactId' },
  NewEntry: { screen: NewEntryScreen, linking: 'contact/:contactId/entry/:direction' },
  EditEntry: { screen: EditEntryScreen, linking: 'entry/:documentId' },
  VoiceEntry: { screen: VoiceEntryScreen, linking: 'voice' },
  Review: { screen: ReviewScreen, linking: 'review' },
  FixEntry: { screen: FixEntryScreen, linking: 'review/:itemKey' },
};
