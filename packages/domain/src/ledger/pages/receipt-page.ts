import { paidByMode, type Payment } from '../../documents/payment';
import type { Paisa } from '../../money/amount';
import { joinWithDots } from '../../text/join-with-dots';
import type { Receipt, ReceiptDue, ReceiptLine } from '../receipt';
import type { Content } from './frame';
import { html, type Markup } from './markup';
import { waitingCard } from './statement-page';
import { paidLabel, type Wording } from './wording';

type Figure = [label: string, amount: Paisa];

interface ReceiptOptions {
  contactName?: string;
  /** Without it, nothing of the contact's account is shown. */
  due?: ReceiptDue;
  /** A memo is the receipt on paper, with lines to sign. */
  isMemo?: boolean;
  /** What a delivery leaves of its order. */
  toCome?: readonly Pick<ReceiptLine, 'name' | 'qty' | 'unit'>[];
}

export function receiptContent(
  wording: Wording,
  receipt: Receipt,
  { contactName, due, isMemo, toCome = [] }: ReceiptOptions,
): Content {
  const { texts, money, day, event } = wording;
  const { kind, goods, changePaisa, status, reference, returns, returned } = receipt;
  const title = isMemo ? texts.memo : texts.receipt;
  const lines = goods?.lines.map((line) => row(wording, line));
  const later = toCome
    .map(({ name, qty, unit }) => `${name} ${wording.quantity(qty, unit)}`)
    .join(', ');
  if (goods?.discountPaisa)
    lines?.push(...figureRows(wording, [[texts.discount, -goods.discountPaisa]]));
  const totalPaisa = (goods?.totalPaisa ?? Math.abs(changePaisa)) - (returned?.totalPaisa ?? 0);
  const headline = isMemo
    ? kind !== 'sale' && html`<p>${event(receipt)}</p>`
    : html`<p class="headline">
        ${returned ? texts.afterReturns : event(receipt)} <b>${money(totalPaisa)}</b>
      </p>`;
  return {
    header: html`<p>${joinWithDots(title, receipt.receiptNo, day(receipt.date))}</p>
      <p>${contactName}</p>
      ${headline}`,
    main: html`
      ${status && html`<p class="card warning">${texts[status]}</p>`}
      ${receipt.isCorrected && !status && html`<p class="card">${texts.corrected}</p>`}
      ${
        lines &&
        html`<ul class="card">
          ${lines}
        </ul>`
      }
      ${returns.filter((each) => !each.status).map((each) => returnCard(wording, each))}
      <ul class="card">
        ${due ? sumsWithDue(wording, receipt, due) : sums(wording, receipt)}
      </ul>
      ${returns.filter((each) => each.status).map((each) => returnCard(wording, each))}
      ${due && waitingCard(wording, due)}
      ${later && html`<p class="card"><small>${texts.toCome}</small> ${later}</p>`}
      ${reference && html`<p class="card"><small>${texts.reference}</small> ${reference}</p>`}
      ${
        isMemo &&
        html`<p class="signatures">
          <small>${texts.receivedBy}</small>
          <small>${kind === 'sale' ? texts.seller : texts.givenBy}</small>
        </p>`
      }
    `,
  };
}

function returnCard(wording: Wording, goodsReturn: Receipt): Markup {
  const { texts, day, event } = wording;
  const { date, status, goods } = goodsReturn;
  return html`<ul class="card">
    ${status && html`<li class="warning">${texts.returnWaits}</li>`}
    <li>
      <p><b>${event(goodsReturn)}</b> <small>${day(date)}</small></p>
    </li>
    ${goods?.lines.map((line) => row(wording, line))}
  </ul>`;
}

function row({ texts, money, quantity }: Wording, line: ReceiptLine): Markup {
  const { name, qty, freeQty, unit, freeUnit = unit, unitPricePaisa, totalPaisa } = line;
  const price = unitPricePaisa !== undefined && `× ${money(unitPricePaisa)}`;
  const free = freeQty ? `+ ${quantity(freeQty, freeUnit)} ${texts.free}` : undefined;
  return html`<li>
    <p class="goods"><b>${name}</b> <small>${quantity(qty, unit)} ${price} ${free}</small></p>
    <b class="figure">${money(totalPaisa)}</b>
  </li>`;
}

function sums(wording: Wording, receipt: Receipt): Markup[] {
  const { texts } = wording;
  const { kind, goods, returned, status } = receipt;
  const figures: Figure[] = [];
  if (goods)
    figures.push(
      [texts.total, goods.totalPaisa],
      [paidLabel(texts, receipt), goods.paidPaisa],
      ...splitOf(texts, goods),
      ...returnedFigures(texts, receipt),
    );
  const offDuesPaisa = returned ? returned.totalPaisa - returned.paidPaisa : 0;
  const changePaisa = receipt.changePaisa + (kind === 'sale' ? -offDuesPaisa : offDuesPaisa);
  if (changePaisa !== 0 && !status) {
    figures.push([changePaisa > 0 ? texts.addedToDue : texts.credited, Math.abs(changePaisa)]);
  }
  return figureRows(wording, figures);
}

function returnedFigures(texts: Wording['texts'], { returned }: Receipt): Figure[] {
  if (!returned) return [];
  const goods: Figure = [texts.returned, -returned.totalPaisa];
  return returned.paidPaisa > 0 ? [goods, [texts.refunded, returned.paidPaisa]] : [goods];
}

/**
 * This bill − returns + refunds + previous due − paid = total due. Between the shop and a supplier,
 * it counts what the shop owes.
 */
function sumsWithDue(wording: Wording, receipt: Receipt, due: ReceiptDue): Markup | undefined {
  const { texts, money } = wording;
  const { kind, goods } = receipt;
  if (!goods) return undefined;
  const { previousPaisa, balancePaisa } = due;
  const side = kind === 'sale' || kind === 'saleReturn' ? 1 : -1;
  const sign = kind === 'sale' || kind === 'purchase' ? 1 : -1;
  const figures: Figure[] = [
    [sign > 0 ? texts.thisBill : texts.returned, sign * goods.totalPaisa],
    ...returnedFigures(texts, receipt),
    [previousPaisa < 0 ? texts.previousCredit : texts.previousDue, side * previousPaisa],
  ];
  const parts = splitOf(texts, goods).map(
    ([label, amount]) => html`<small>${label} ${money(amount)}</small>`,
  );
  return html`${figureRows(wording, figures)}
    <li>
      <p>${paidLabel(texts, receipt)} ${parts}</p>
      <b class="figure">${money(-sign * goods.paidPaisa)}</b>
    </li>
    <li class="sum">
      ${balancePaisa < 0 ? texts.youAreOwed : texts.totalDue}
      <b class="figure">${money(Math.abs(balancePaisa))}</b>
    </li>`;
}

function figureRows({ money }: Wording, figures: readonly Figure[]): Markup[] {
  return figures.map(
    ([label, amount]) => html`<li>${label} <b class="figure">${money(amount)}</b></li>`,
  );
}

/** The two parts of a payment in which both cash and mobile money moved. */
function splitOf(texts: Wording['texts'], payment: Payment): Figure[] {
  const { cash, mobile } = paidByMode(payment);
  if (cash === 0 || mobile === 0) return [];
  return [
    [texts.byMobile, mobile],
    [cash > 0 ? texts.inCash : texts.changeInCash, Math.abs(cash)],
  ];
}
