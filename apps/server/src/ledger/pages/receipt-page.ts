import { paidByMode, type Payment } from '@jorakhata/domain/documents/payment';
import { html, type Markup } from '@jorakhata/domain/ledger/pages/markup';
import type { Receipt, ReceiptLine } from '@jorakhata/domain/ledger/receipt';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { type Letterhead, pageFrame } from './frame';
import { joinWithDots, paidLabel, type Wording } from './wording';

export function receiptPage(
  { shopName, contactName, wording }: Letterhead,
  receipt: Receipt,
): string {
  const { texts, money, day, event } = wording;
  const { goods, changePaisa, status: standing, reference, note } = receipt;
  const lines = goods?.lines.map((line) => row(wording, line));
  return pageFrame(wording, {
    title: shopName,
    header: html`<p>${joinWithDots(texts.receipt, receipt.receiptNo, day(receipt.date))}</p>
      <p>${contactName}</p>
      <p class="headline">
        ${event(receipt)} <b>${money(goods?.totalPaisa ?? Math.abs(changePaisa))}</b>
      </p>`,
    main: html`
      ${standing && html`<p class="card warning">${texts[standing]}</p>`}
      ${receipt.isCorrected && !standing && html`<p class="card">${texts.corrected}</p>`}
      ${
        lines &&
        html`<ul class="card">
          ${lines}
        </ul>`
      }
      <ul class="card">
        ${sums(wording, receipt)}
      </ul>
      ${receipt.returns.map((each) => returnCard(wording, each))} ${afterReturns(wording, receipt)}
      ${reference && html`<p class="card"><small>${texts.reference}</small> ${reference}</p>`}
      ${note && html`<p class="card">${note}</p>`}
    `,
  });
}

function returnCard(wording: Wording, goodsReturn: Receipt): Markup {
  const { texts, day, event } = wording;
  const { date, status, goods } = goodsReturn;
  return html`<ul class="card">
    <li>
      <p>
        <b>${event(goodsReturn)}</b>
        <small>${joinWithDots(day(date), status && texts[status])}</small>
      </p>
    </li>
    ${goods?.lines.map((line) => row(wording, line))} ${sums(wording, goodsReturn)}
  </ul>`;
}

/** A return that still waits is listed, and not counted. */
function afterReturns({ texts, money }: Wording, { goods, returns }: Receipt): Markup | undefined {
  const counted = returns.flatMap((each) => (each.status ? [] : (each.goods ?? [])));
  if (!goods || counted.length === 0) return undefined;
  const leftPaisa = goods.totalPaisa - sumOf(counted, (each) => each.totalPaisa);
  return html`<ul class="card">
    <li>${texts.afterReturns} <b class="figure">${money(leftPaisa)}</b></li>
  </ul>`;
}

function row({ texts, money, quantity }: Wording, line: ReceiptLine): Markup {
  const { name, qty, freeQty, unit, freeUnit = unit, unitPricePaisa, totalPaisa } = line;
  const price = unitPricePaisa !== undefined && `× ${money(unitPricePaisa)}`;
  const free = freeQty ? `+ ${quantity(freeQty, freeUnit)} ${texts.free}` : undefined;
  return html`<li>
    <p><b>${name}</b> <small>${quantity(qty, unit)} ${price} ${free}</small></p>
    <b class="figure">${money(totalPaisa)}</b>
  </li>`;
}

function sums({ texts, money }: Wording, receipt: Receipt): Markup[] {
  const { goods, changePaisa, status: standing } = receipt;
  const figures: [label: string, amount: Paisa][] = [];
  if (goods?.discountPaisa) figures.push([texts.discount, -goods.discountPaisa]);
  if (goods)
    figures.push(
      [texts.total, goods.totalPaisa],
      [paidLabel(texts, receipt), goods.paidPaisa],
      ...splitOf(texts, goods),
    );
  if (changePaisa !== 0 && !standing) {
    figures.push([changePaisa > 0 ? texts.addedToDue : texts.credited, Math.abs(changePaisa)]);
  }
  return figures.map(
    ([label, amount]) => html`<li>${label} <b class="figure">${money(amount)}</b></li>`,
  );
}

/** The two parts of a payment in which both cash and mobile money moved. */
function splitOf(texts: Wording['texts'], payment: Payment): [label: string, amount: Paisa][] {
  const { cash, mobile } = paidByMode(payment);
  if (cash === 0 || mobile === 0) return [];
  return [
    [texts.byMobile, mobile],
    [cash > 0 ? texts.inCash : texts.changeInCash, Math.abs(cash)],
  ];
}
