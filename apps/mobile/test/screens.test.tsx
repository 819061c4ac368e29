import { beforeAll, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { BackHandler, Platform, ScrollView } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { Tabs } from '@/navigation/Tabs';
import { launchSignedIn, pressBack, sees, t } from './support/app';
import { clearedBars } from './support/bars';
import { fullBooks, OIL } from './support/full-books';

const tables = readdirSync('src/navigation/routes').flatMap((file) =>
  Object.values(jest.requireActual(`@/navigation/routes/${file}`)),
);
const ROUTES = Object.assign({}, Tabs.config.screens, ...tables);

/** What each screen must show, and which of the books' ids its link takes where there is a choice. */
const SCREENS = {
  Home: { shows: ['Rahim Store', 'Karim', '৳250'] },
  Shop: { shows: [t('counter.shop.cashInHand'), '৳1,510'] },
  Products: { shows: [t('stock.add'), OIL] },
  Inbox: { shows: ['Haji Traders', '৳340'] },
  Groups: { shows: ['Green Road mess', '৳300'] },

  ContactForm: { shows: [t('ledger.contact.opening')] },
  ContactLedger: { contactId: 'supplierId', shows: ['Haji Traders', '৳510', '৳340'] },
  Buyer: { contactId: 'karimId', shows: ['Karim', t('ledger.buyer.limit')] },
  NewEntry: { contactId: 'karimId', shows: ['Karim', t('kit.amount')] },
  EditEntry: { documentId: 'entryId', shows: ['Karim', t('kit.amount')] },
  VoiceEntry: { shows: [t('ledger.voice.hold')] },
  Review: { shows: [t('sync.title'), '৳75'] },
  FixEntry: { shows: ['Karim', t('kit.amount')] },

  Expenses: { shows: [t('counter.shop.thisMonth'), 'Transport'] },
  ExpenseForm: { shows: [t('kit.amount'), 'Transport'] },
  Gains: { shows: [t('counter.shop.lostThisMonth'), t('ledger.kind.count')] },
  Month: { shows: [t('counter.shop.month.profit'), 'Transport'] },
  Cashbox: { shows: [t('counter.shop.in', { amount: '৳1,890' })] },
  CashDay: { shows: [t('counter.shop.dayStart'), '৳80'] },
  CashCount: { shows: [t('counter.money.count.cash'), '৳1,510'] },
  Transfer: { shows: [t('counter.money.transfer.fee'), t('kit.save')] },
  CashAdjustment: { shows: [t('counter.shop.adjust'), t('kit.save')] },
  Labels: { shows: [OIL, '8941100500392'] },

  BillForm: { shows: [t('counter.sale.new'), OIL] },
  Bills: { shows: [t('counter.sale.list'), 'Karim'] },
  Receipt: { documentId: 'billId', shows: [OIL, '৳1,890'] },
  ReturnForm: { shows: [t('counter.returnTitle'), OIL] },

  Product: { shows: [OIL, t('stock.page.moves')] },
  ProductForm: { shows: [t('stock.form.new')] },
  StockRecord: { documentId: 'countId', shows: [t('ledger.kind.count'), OIL] },
  StockTake: { shows: [t('stock.take.progress', { count: 1, total: 1 }), OIL] },
  StockTakeReview: { shows: [t('stock.take.differences'), OIL] },
  StockTakes: { shows: [t('stock.take.noPast')] },
  NeedsALook: { shows: [t('stock.attention.title'), OIL] },
  Prices: { shows: [t('stock.prices.title'), OIL] },
  ReturnWithoutBill: { shows: [t('stock.noBill.add')] },
  Reorder: { shows: [t('stock.reorder.title'), OIL] },
  ImportProducts: { shows: [t('stock.import.choose')] },
  StarterProducts: { shows: [t('stock.import.starter.title'), 'rice'] },

  LinkContact: {
    contactId: 'supplierId',
    shows: [t('trade.link.active', { name: 'Haji Traders' })],
  },
  Mappings: { contactId: 'supplierId', shows: [t('trade.match.list'), OIL] },
  Catalog: { contactId: 'supplierId', shows: [OIL, '৳170'] },
  PublishCatalog: { shows: [t('trade.publish.switch'), OIL] },
  CatalogPreview: { shows: [t('trade.publish.preview'), OIL] },
  Proposal: { shows: [OIL, '৳340'] },
  RequestEdit: { shows: [t('trade.requestEdit'), OIL] },
  AcceptSeveral: { shows: [t('trade.several.title'), 'Haji Traders'] },
  AgreedRecord: { documentId: 'agreedId', shows: ['Haji Traders', '৳300'] },
  CorrectEntry: {
    documentId: 'agreedId',
    shows: [t('trade.matching.correct.formTitle'), 'Haji Traders'],
  },
  MissedRecord: {
    contactId: 'supplierId',
    recordId: 'agreedId',
    shows: [t('trade.missed.added'), 'Haji Traders'],
  },
  StartingBalance: {
    contactId: 'supplierId',
    shows: [t('trade.matching.start.title'), 'Haji Traders'],
  },
  Orders: { kind: 'orderKind', shows: [t('trade.orders.load.title'), 'Karim'] },
  OrderForm: { kind: 'orderKind', opensSheet: true, shows: ['Karim'] },
  Order: { shows: [t('trade.orders.saleOrder.deliver'), OIL] },
  Delivery: { shows: [t('trade.orders.saleOrder.check'), OIL] },

  NewGroup: { shows: [t('groups.othersHint')] },
  Group: { shows: ['Babul', '৳600'] },
  GroupMember: { shows: ['Green Road mess', t('groups.invitePhone')] },
  GroupExpense: { shows: ['Babul', t('kit.amount')] },
  GroupSettlement: { shows: ['Babul', t('kit.amount')] },

  SharedLinks: { shows: [t('ledger.sharing.links'), 'Karim'] },
  Settings: { shows: [t('account.settings.thisPhone'), 'Rahim Store'] },
  ChangeNumber: { shows: [t('account.access.change.body')] },
  SignedInPhones: { shows: [t('account.access.phones.unused')] },
  ApprovePhone: { shows: [t('account.access.approve.body')] },
  EarlierBooks: { shows: [t('account.access.earlier.body')] },
  Names: { shows: [t('account.welcome.businessHint')] },
};

/** A phone draws text only inside `Text`. The testing library's own check fails under React 19. */
function looseText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseText);
}

let books;
beforeAll(async () => {
  books = { ...(await fullBooks()), kind: 'sale', orderKind: 'saleOrder', direction: 'got' };
});

test('every route has its case', () => {
  expect(Object.keys(SCREENS).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(SCREENS))('%s opens by its link', async (name, { shows, ...chosen }) => {
  const { linking } = ROUTES[name];
  const path = (linking.path ?? linking).replace(/:(\w+)/g, (_, param) =>
    encodeURIComponent(books[chosen[param] ?? param]),
  );
  await launchSignedIn(books.shop, path);

  for (const text of shows) await sees(text);
  await waitFor(() => expect(clearedBars()).toEqual({ top: true, bottom: true }));
  // Without this, the first tap only closes the keyboard.
  for (const { props } of await waitFor(() => screen.UNSAFE_getAllByType(ScrollView)))
    if (props.scrollEnabled !== false) expect(props.keyboardShouldPersistTaps).toBe('handled');
  expect(screen.queryByText(t('kit.missing.title'))).toBeNull();
  expect(looseText(screen.toJSON())).toEqual([]);
  // These are the classes that it used and that a phone cannot draw.
  expect([...getWarnings().keys()]).toEqual([]);

  if (Platform.OS !== 'android') return;
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
  if (chosen.opensSheet) await pressBack();
  await pressBack();
  await screen.findByRole('tab', { name: t('kit.tabs.home'), selected: true });
  expect(exitApp).toHaveBeenCalledTimes(name === 'Home' ? 1 : 0);
});
