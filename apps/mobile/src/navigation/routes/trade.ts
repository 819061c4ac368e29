import { AcceptSeveralScreen } from '@/screens/trade/AcceptSeveralScreen';
import { CatalogPreviewScreen } from '@/screens/trade/CatalogPreviewScreen';
import { CatalogScreen } from '@/screens/trade/CatalogScreen';
import { LinkContactScreen } from '@/screens/trade/LinkContactScreen';
import { MappingsScreen } from '@/screens/trade/MappingsScreen';
import { ProposalScreen } from '@/screens/trade/ProposalScreen';
import { PublishCatalogScreen } from '@/screens/trade/PublishCatalogScreen';
import { RequestEditScreen } from '@/screens/trade/RequestEditScreen';

export const tradeRoutes = {
  LinkContact: { screen: LinkContactScreen, linking: 'contact/:contactId/link' },
  Mappings: { screen: MappingsScreen, linking: 'contact/:contactId/products' },
  Catalog: { screen: CatalogScreen, linking: 'contact/:contactId/catalog' },
  PublishCatalog: { screen: PublishCatalogScreen, linking: 'publish' },
  CatalogPreview: { screen: CatalogPreviewScreen, linking: 'publish/preview' },
  Proposal: { screen: ProposalScreen, linking: 'order/:proposalId' },
  RequestEdit: { screen: RequestEditScreen, linking: 'order/:proposalId/edit' },
  AcceptSeveral: { screen: AcceptSeveralScreen, linking: 'accept-several' },
};
