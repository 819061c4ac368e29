import type { LinkSubject, StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { publishLink, statementLinkFor } from '@/services/ledger/statement-links';
import type { ShopSession } from '@/services/shop-session';

export async function shareLink(shop: ShopSession, subject: LinkSubject): Promise<StatementLink> {
  const link = await statementLinkFor(shop, subject);
  await publishLink(shop, link);
  return link;
}
