import type { Feed } from '../books/feed';

export const groupFeeds: { group: Feed<'group'> } = { group: () => Promise.resolve([]) };
