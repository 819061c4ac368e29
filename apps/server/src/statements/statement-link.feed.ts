import { recordSchemas } from '@jorakhata/domain/sync/records';
import { ownedStore } from '../books/owned-store';
import { statementLinks } from './statement-links.table';

export const statementLinkStore = ownedStore({
  type: 'statementLink',
  schema: recordSchemas.statementLink,
  table: statementLinks,
});
