import type { Feed } from '../books/feed';

export const statementLinkFeed: Feed<'statementLink'> = () => Promise.resolve([]);
