import { expect, test } from 'vitest';
import { matchStatus } from './match-check';

const own = { balancePaisa: 700, agreedPaisa: 700, waitingCount: 0, versionSum: 9 };
const check = { ...own, linkId: 'a', partnerAgreedPaisa: -700, checkedAt: 0 };

test.for([
  ['matched', 'both books and the phone agree', {}],
  ['notSynced', 'nothing was ever checked', { check: undefined }],
  ['notSynced', 'the phone’s copy has changed since', { own: { ...own, balancePaisa: 701 } }],
  ['notSynced', 'a record has changed and the money has not', { own: { ...own, versionSum: 12 } }],
  ['notSynced', 'a write has not left the phone', { hasUnsent: true }],
  ['waiting', 'a proposal is open', { own: { ...own, waitingCount: 1 } }],
  ['maybeDoubled', '"same or separate?" is not settled', { hasQuestion: true }],
  ['notAgreed', 'the start is not agreed', { isStartAgreed: false }],
  ['notAgreed', 'the books are a paisa apart', { check: { ...check, partnerAgreedPaisa: -701 } }],
] as const)('the badge is %s when %s', ([status, , evidence]) => {
  expect(matchStatus({ isStartAgreed: true, hasUnsent: false, own, check, ...evidence })).toBe(
    status,
  );
});
