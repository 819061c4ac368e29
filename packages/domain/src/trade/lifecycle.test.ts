import { expect, test } from 'vitest';
import { advanceProposal, PROPOSAL_STATUSES } from './lifecycle';

const MOVES = [
  'accept',
  'promise',
  'reject',
  'requestChange',
  'withdrawRequest',
  'revise',
  'cancel',
] as const;

test('a proposal allows only these moves, by status and side', () => {
  const allowed = PROPOSAL_STATUSES.flatMap((status) =>
    (['author', 'receiver'] as const).flatMap((role) =>
      MOVES.flatMap((move) => {
        const next = advanceProposal({ status, revision: 1 }, role, move, 1);
        return typeof next === 'string'
          ? []
          : `${status}: ${role} ${move} → ${next.status} ${next.revision}`;
      }),
    ),
  );
  expect(allowed).toEqual([
    'sent: author revise → sent 2',
    'sent: author cancel → cancelled 1',
    'sent: receiver accept → accepted 1',
    'sent: receiver promise → promised 1',
    'sent: receiver reject → rejected 1',
    'sent: receiver requestChange → changeRequested 1',
    'changeRequested: author revise → sent 2',
    'changeRequested: author cancel → cancelled 1',
    'changeRequested: receiver reject → rejected 1',
    'changeRequested: receiver withdrawRequest → sent 1',
  ]);
});

test('an answer holds only for the revision that it saw', () => {
  expect(advanceProposal({ status: 'sent', revision: 2 }, 'receiver', 'accept', 1)).toBe('stale');
  expect(advanceProposal({ status: 'accepted', revision: 2 }, 'receiver', 'accept', 2)).toBe(
    'repeat',
  );
  expect(advanceProposal({ status: 'accepted', revision: 2 }, 'receiver', 'reject', 2)).toBe(
    'stale',
  );
});
