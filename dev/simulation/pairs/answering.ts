import { paymentFrom } from '@jorakhata/domain/documents/payment';
import { acceptanceProblem } from '@jorakhata/domain/trade/acceptance-problem';
import {
  type EditableLine,
  editableLines,
  editsIn,
  editsProblem,
} from '@jorakhata/domain/trade/forms';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { correctionsOf } from '@/database/history';
import { acceptProposal, rejectProposal } from '@/services/trade/answers';
import {
  type EditRequest,
  requestChange,
  takeRequestedEdits,
} from '@/services/trade/edit-requests';
import { typedLine } from '../truth/bill-form';
import { amountsIn, otherRole, type SharedEvent } from '../truth/model/dealings';
import { isTrade } from '../truth/model/events';
import { inBaseUnits } from '../truth/model/parts';
import { rightVersionOf, says, type Written } from './judging';
import { meaningOf, type Sitting } from './pair';

/** Accepts what is true. What is wrong is sent back or rejected, unless it slips through. */
export async function answer(sitting: Sitting, proposal: Proposal): Promise<void> {
  const { pair, role, phone } = sitting;
  const { dice, count } = pair.around;
  const { id, terms } = proposal;
  if (proposal.role === 'author') {
    count('edit requests taken');
    return takeRequestedEdits(phone.shop, proposal);
  }
  if (await cannotBeAccepted(sitting, proposal)) return rejectProposal(phone.shop, proposal);
  if (!('mode' in terms)) return acceptProposal(phone.shop, proposal);

  const right = await rightVersionOf(sitting, id, terms, otherRole(role));
  const { dealing } = await meaningOf(sitting, id);
  const atTheDoor =
    isBillTerms(terms) &&
    terms.kind !== 'order' &&
    pair.paidAtTheDoor.delete(dealing) &&
    editRequestFor(sitting, terms, dealing[role]);
  if (atTheDoor) return requestChange(phone.shop, proposal, atTheDoor);

  if (says(terms, right) || dice.percent(40)) return acceptProposal(phone.shop, proposal);
  const request = right && dice.percent(65) && editRequestFor(sitting, terms, right);
  return request
    ? requestChange(phone.shop, proposal, request)
    : rejectProposal(phone.shop, proposal);
}

async function cannotBeAccepted({ phone }: Sitting, proposal: Proposal): Promise<boolean> {
  const { books } = phone.shop;
  const id = 'correctsId' in proposal.terms && proposal.terms.correctsId;
  if (!id) return false;
  const [original, corrections] = [
    await books.read.get('document', id),
    await correctionsOf(books, id),
  ];
  return acceptanceProblem({ proposal, corrected: { original, corrections } }) !== undefined;
}

/** Fills in the edit request's form. Gives nothing if that form has no field for the slip. */
function editRequestFor(
  { phone, role }: Sitting,
  terms: Written,
  right: SharedEvent,
): EditRequest | undefined {
  const sent = editableLines(terms);
  const { paid, mobile } = amountsIn(right);
  const edits = editsIn(terms, {
    lines: sent.map((line) => rightLine(line, right)),
    payment: paymentFrom(paid, mobile),
    amountPaisa: right.kind === 'entry' ? Math.abs(right.amount) : undefined,
  });
  const added = (isTrade(right) ? right.lines : [])
    .filter(({ product }) => sent.every(({ name }) => name !== product))
    .map((line) => typedLine(phone.state, role === 'buyer' ? 'purchase' : 'sale', line));
  return added.length === 0 && editsProblem(terms, edits) ? undefined : { ...edits, added };
}

function rightLine(sent: EditableLine, right: SharedEvent): EditableLine {
  if (right.kind === 'entry') return sent;
  if (right.kind === 'return')
    return { ...sent, qty: right.lines.find(({ of }) => of.product === sent.name)?.baseQty ?? 0 };
  const line = [...right.lines, ...inBaseUnits(right).lines].find(
    ({ product, measure }) => product === sent.name && measure.name === sent.unit,
  );
  return { ...sent, qty: line?.qty ?? 0, unitPricePaisa: line?.price };
}
