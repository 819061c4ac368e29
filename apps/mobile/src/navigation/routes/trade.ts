import { CatalogScreen } from '@/screens/trade/CatalogScreen';
import { LinkContactScreen } from '@/screens/trade/LinkContactScreen';
import { ProposalScreen } from '@/screens/trade/ProposalScreen';
import { PublishCatalogScreen } from '@/screens/trade/PublishCatalogScreen';

export const tradeRoutes = {
  LinkContact: { screen: LinkContactScreen, linking: 'contact/:contactId/link' },
  Catalog: { screen: CatalogScreen, linking: 'contact/:contactId/catalog' },
  PublishCatalog: { screen: PublishCatalogScreen, linking: 'publish' },
  Proposal: { screen: ProposalScreen, linking: 'order/:proposalId' },
};
