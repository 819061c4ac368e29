import { recordSchemas } from '@jorakhata/domain/sync/records';
import { eq } from 'drizzle-orm';
import { ownedStore } from '../books/owned-store';
import type { Queries } from '../database/database';
import { type StatementLinkRow, statementLinks } from './statement-links.table';

export const statementLinkStore = ownedStore({
  type: 'statementLink',
  schema: recordSchemas.statementLink,
  table: statementLinks,
});

export async function linkWithToken(
  queries: Queries,
  token: string,
): Promise<StatementLinkRow | undefined> {
  const [link] = await queries.select().from(statementLinks).where(eq(statementLinks.token, token));
  return link;
}
