import type { RecordType } from '@jorakhata/domain/sync/records';
import type { Feed } from '../books/feed';
import { stores } from '../books/stores';
import { groupFeeds } from '../groups/group.feeds';
import { linkFeed } from '../links/link.feed';
import { proposalFeed } from '../links/proposals/proposal.store';
import { statementLinkFeed } from '../statements/statement-link.feed';

export const feeds: { [Type in RecordType]: Feed<Type> } = {
  profile: stores.profile.feed,
  contact: stores.contact.feed,
  product: stores.product.feed,
  mapping: stores.mapping.feed,
  document: stores.document.feed,
  conflict: stores.conflict.feed,
  link: linkFeed,
  proposal: proposalFeed,
  statementLink: statementLinkFeed,
  ...groupFeeds,
};
