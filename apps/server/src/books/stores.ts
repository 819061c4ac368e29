import { effectsOf } from '@jorakhata/domain/effects/effects';
import { recordSchemas } from '@jorakhata/domain/sync/records';
import { documentItems, documents } from './documents.table';
import { ownedStore } from './owned-store';
import { conflicts, contacts, mappings, productPacks, products, profiles } from './records.table';

export const stores = {
  profile: ownedStore({ type: 'profile', schema: recordSchemas.profile, table: profiles }),
  contact: ownedStore({ type: 'contact', schema: recordSchemas.contact, table: contacts }),
  mapping: ownedStore({ type: 'mapping', schema: recordSchemas.mapping, table: mappings }),
  conflict: ownedStore({ type: 'conflict', schema: recordSchemas.conflict, table: conflicts }),
  product: ownedStore({
    type: 'product',
    schema: recordSchemas.product,
    table: products,
    list: { field: 'packs', table: productPacks, of: (product) => product.packs },
  }),
  document: ownedStore({
    type: 'document',
    schema: recordSchemas.document,
    table: documents,
    list: {
      field: 'items',
      table: documentItems,
      of: (document) => ('items' in document ? document.items : undefined),
    },
    derive: (document) => ({ ledgerPaisa: effectsOf(document).entry?.changePaisa }),
  }),
};
