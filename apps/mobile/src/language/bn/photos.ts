import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: 'ছবি',
  label: 'ছবি (না দিলেও চলবে)',
  take: 'ক্যামেরা',
  choose: 'গ্যালারি',
  view: 'ছবি দেখুন',
  remove: 'ছবি সরান',
  denied: 'ক্যামেরার অনুমতি নেই। ফোনের সেটিংসে অনুমতি দিন, অথবা গ্যালারি থেকে বেছে নিন।',
  notHere: 'ছবিটি এখনও এই ফোনে আসেনি।',
};
