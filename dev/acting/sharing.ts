import type { LinkSubject, StatementLink } from '@jorakhata/domain/statements/statement-link';
import type { Khata } from '@/services/khata';
import { linkTo, publishLink } from '@/services/sharing/links';

export async function shareLink(khata: Khata, subject: LinkSubject): Promise<StatementLink> {
  const link = await linkTo(khata, subject);
  await publishLink(khata, link);
  return link;
}
