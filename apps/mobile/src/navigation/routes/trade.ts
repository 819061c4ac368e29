import { AcceptSeveralScreen } from '@/screens/trade/AcceptSeveralScreen';
import { AgreedRecordScreen } from '@/screens/trade/AgreedRecordScreen';
import { BuyerScreen } from '@/screens/trade/BuyerScreen';
import { CatalogPreviewScreen } from '@/screens/trade/CatalogPreviewScreen';
import { CatalogScreen } from '@/screens/trade/CatalogScreen';
import { CorrectEntryScreen } from '@/screens/trade/CorrectEntryScreen';
import { DeliveryScreen } from '@/screens/trade/deliveries/DeliveryScreen';
import { OrderFormScreen } from '@/screens/trade/deliveries/OrderFormScreen';
import { OrderScreen } from '@/screens/trade/deliveries/OrderScreen';
import { OrdersScreen } from '@/screens/trade/deliveries/OrdersScreen';
import { LinkContactScreen } from '@/screens/trade/LinkContactScreen';
import { MappingsScreen } from '@/screens/trade/MappingsScreen';
import { MissedRecordScreen } from '@/screens/trade/MissedRecordScreen';
import { ProposalScreen } from '@/screens/trade/ProposalScreen';
import { PublishCatalogScreen } from '@/screens/trade/PublishCatalogScreen';
import { RequestEditScreen } from '@/screens/trade/RequestEditScreen';
import { StartingBalanceScreen } from '@/screens/trade/StartingBalanceScreen';
import { route } from '../route';

export const tradeRoutes = {
  LinkContact: route(() => LinkContactScreen, 'contact/:contactId/link'),
  Mappings: route(() => MappingsScreen, 'contact/:contactId/products'),
  Buyer: route(() => BuyerScreen, 'contact/:contactId/prices'),
  Catalog: route(() => CatalogScreen, 'contact/:contactId/catalog'),
  PublishCatalog: route(() => PublishCatalogScreen, 'publish'),
  CatalogPreview: route(() => CatalogPreviewScreen, 'publish/preview'),
  Proposal: route(() => ProposalScreen, 'order/:proposalId'),
  RequestEdit: route(() => RequestEditScreen, 'order/:proposalId/edit'),
  AcceptSeveral: route(() => AcceptSeveralScreen, 'accept-several'),
  AgreedRecord: route(() => AgreedRecordScreen, 'agreed/:documentId'),
  CorrectEntry: route(() => CorrectEntryScreen, 'agreed/:documentId/correct'),
  StartingBalance: route(() => StartingBalanceScreen, 'contact/:contactId/starting-balance'),
  MissedRecord: route(() => MissedRecordScreen, 'contact/:contactId/missed/:recordId'),
  Orders: route(() => OrdersScreen, 'orders/:kind'),
  OrderForm: route(() => OrderFormScreen, 'orders/:kind/write'),
  Order: route(() => OrderScreen, 'ordered/:orderId'),
  Delivery: route(() => DeliveryScreen, 'ordered/:orderId/deliver'),
};
