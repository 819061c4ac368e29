import { html, type Markup } from '@jorakhata/domain/ledger/pages/markup';
import { whatWaits } from '@jorakhata/domain/ledger/what-waits';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { toDigitsOf } from '@jorakhata/domain/text/language';
import type { Statement, StatementLine } from '../statement';
import { type Letterhead, pageFrame } from './frame';
import { joinWithDots, paidLabel, type Wording } from './wording';

export function statementPage(
  { shopName, contactName, wording }: Letterhead,
  statement: Statement,
  address: string,
): string {
  const { texts, money } = wording;
  const { balancePaisa, lines, pageCount } = statement;
  const waits = whatWaits(wording.language, statement, statement.waiting);
  const list =
    lines.length === 0
      ? html`<p class="card">${texts.noEntries}</p>`
      : html`<ul class="card">
          ${lines.map((line) => row(wording, line))}
        </ul>`;
  return pageFrame(wording, {
    title: shopName,
    header: html`<p>${joinWithDots(texts.statement, contactName)}</p>
      <p class="headline">
        ${balanceLabel(wording, balancePaisa)} <b>${money(Math.abs(balancePaisa))}</b>
      </p>`,
    main: html`${waits && html`<p class="card">${waits}</p>`} ${list}
    ${pageCount > 1 && pager(wording, statement, address)}`,
  });
}

function balanceLabel({ texts }: Wording, balancePaisa: Paisa): string {
  if (balancePaisa === 0) return texts.settled;
  return balancePaisa > 0 ? texts.youOwe : texts.youAreOwed;
}

function titleOf({ texts, event }: Wording, line: StatementLine): string {
  if (line.source === 'opening') return texts.opening;
  return line.source === 'link' ? texts.startAgreed : event(line);
}

function row(wording: Wording, line: StatementLine): Markup {
  const { texts, money, day } = wording;
  const { changePaisa, balanceAfterPaisa, totalPaisa, paidPaisa, correctedPaisa } = line;
  const partPaid = paidPaisa
    ? [`${texts.total} ${money(totalPaisa ?? 0)}`, `${paidLabel(texts, line)} ${money(paidPaisa)}`]
    : [];
  const corrected = correctedPaisa !== null && `${texts.correctedTo} ${money(correctedPaisa)}`;
  const change = changePaisa !== 0 && money(Math.abs(changePaisa));
  const details = [joinWithDots(day(line.date), line.receiptNo), corrected, ...partPaid, line.note];
  const balance = balanceAfterPaisa !== 0 && money(Math.abs(balanceAfterPaisa));
  return html`<li>
    <p>
      <b>${titleOf(wording, line)}</b>
      ${details.filter(Boolean).map((detail) => html`<small>${detail}</small>`)}
    </p>
    <p class="figure">
      <b class="${changePaisa > 0 ? 'away' : 'toward'}">${change}</b>
      <small>${balanceLabel(wording, balanceAfterPaisa)} ${balance}</small>
    </p>
  </li>`;
}

function pager(
  { texts, language }: Wording,
  { page, pageCount }: Statement,
  address: string,
): Markup {
  const addressOf = (other: number): string => `${address}?page=${other}`;
  return html`<nav>
    ${page > 1 && html`<a rel="prev" href="${addressOf(page - 1)}">${texts.newer}</a>`}
    <small>${texts.page} ${toDigitsOf(language, `${page} / ${pageCount}`)}</small>
    ${page < pageCount && html`<a rel="next" href="${addressOf(page + 1)}">${texts.older}</a>`}
  </nav>`;
}
