import { sharedNoteOf } from '../../documents/note';
import type { Paisa } from '../../money/amount';
import { joinWithDots } from '../../text/join-with-dots';
import { toDigitsOf } from '../../text/language';
import type { RangeStatement, Standing, Statement, StatementLine } from '../statement';
import { whatWaits } from '../what-waits';
import type { Content } from './frame';
import { html, type Markup } from './markup';
import { paidLabel, type Wording } from './wording';

export function statementContent(
  wording: Wording,
  contactName: string | undefined,
  statement: Statement,
  address: string,
): Content {
  const { texts, money } = wording;
  const { balancePaisa, lines, pageCount } = statement;
  return {
    header: html`<p>${joinWithDots(texts.statement, contactName)}</p>
      <p class="headline">
        ${balanceLabel(wording, balancePaisa)} <b>${money(Math.abs(balancePaisa))}</b>
      </p>`,
    main: html`${waitingCard(wording, statement)}
    ${list(wording, lines) ?? html`<p class="card">${texts.noEntries}</p>`}
    ${pageCount > 1 && pager(wording, statement, address)}`,
  };
}

export function rangeStatementContent(
  wording: Wording,
  contactName: string,
  statement: RangeStatement,
): Content {
  const { texts, money, day } = wording;
  const balance = (label: string, balancePaisa: Paisa): Markup =>
    html`<ul class="card">
      <li class="sum">
        <p>${label} <small>${balanceLabel(wording, balancePaisa)}</small></p>
        <b class="figure">${money(Math.abs(balancePaisa))}</b>
      </li>
    </ul>`;
  return {
    header: html`<p>${joinWithDots(texts.statement, contactName)}</p>
      <p>${day(statement.from)} – ${day(statement.to)}</p>`,
    main: html`${balance(texts.atStart, statement.openingPaisa)} ${list(wording, statement.lines)}
    ${balance(texts.atEnd, statement.balancePaisa)} ${waitingCard(wording, statement)}`,
  };
}

export function waitingCard({ language }: Wording, standing: Standing): Markup | undefined {
  const waits = whatWaits(language, standing, standing.waiting);
  return waits ? html`<p class="card">${waits}</p>` : undefined;
}

function list(wording: Wording, lines: readonly StatementLine[]): Markup | undefined {
  if (lines.length === 0) return undefined;
  return html`<ul class="card">
    ${lines.map((line) => row(wording, line))}
  </ul>`;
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
  const details = [
    joinWithDots(day(line.date), line.receiptNo),
    corrected,
    ...partPaid,
    sharedNoteOf(line),
  ];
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
