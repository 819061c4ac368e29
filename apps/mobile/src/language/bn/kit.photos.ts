import type { photos as english } from '../en/kit.photos';

export const photos: typeof english = {
  title: 'ছবি',
  label: 'ছবি (না দিলেও চলবে)',
  take: 'ক্যামেরা',
  choose: 'গ্যালারি',
  view: 'ছবি দেখুন',
  remove: 'ছবি সরান',
  shoot: 'ছবি তুলুন',
  refused: 'ক্যামেরার অনুমতি নেই। গ্যালারি থেকেও ছবি নিতে পারেন।',
  failed: 'ক্যামেরা চালু হয়নি। গ্যালারি থেকেও ছবি নিতে পারেন।',
  unreadable: 'ছবিটি এই ফোনে খোলা যাচ্ছে না। অন্য ছবি বেছে নিন, অথবা ক্যামেরায় তুলুন।',
  notHere: 'ছবিটি এখনও এই ফোনে আসেনি।',
};
