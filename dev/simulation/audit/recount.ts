import assert from 'node:assert/strict';
import type { Client } from 'pg';
import type { BooksState } from '@/database/state';
import { ALL_TIME } from '@/database/tables';
import type { Trader } from '../town';
import { OWED } from './owed';

const HAPPENED = `not deleted and reversed_by_id is null and link_state is distinct from 'ordered'`;

const PER = 'coalesce(factor_per, 1000)';
const BILLED_QTY = `coalesce(
  round(qty::numeric * factor / ${PER}) + round(free_qty * 1000.0 * factor / (free_per_unit * ${PER})),
  round((qty + coalesce(free_qty, 0))::numeric * factor / ${PER}))`;
const PAID_IN_CASH = `(paid_paisa - coalesce(mobile_paisa, 0))`;

/** Every figure that is not zero, worked out by PostgreSQL from the rules alone. */
const RECOUNT = `
  with moves as (
    select product_id, kind = 'count' as is_count,
      case when item.reason = 'short' then delivered_at else least(counted_at, occurred_at) end as at,
      case when item.reason = 'short' then corrects_id else id end as tie,
      case kind
        when 'count' then qty
        when 'purchase' then ${BILLED_QTY}
        when 'sale' then -${BILLED_QTY}
        when 'saleReturn' then case item.reason when 'damaged' then 0 else qty end
        else -qty
      end as qty
    from documents join document_items as item on (item.owner_id, parent_id) = (documents.owner_id, id)
    where documents.owner_id = $1 and product_id is not null and qty is not null
      and kind not like '%Order' and ${HAPPENED}
  )
  select name, figure::float8 from (
    select 'stock ' || product_id as name, sum(qty) as figure from moves
    where not exists (
      select from moves as later
      where later.is_count and later.product_id = moves.product_id and (later.at, later.tie) > (moves.at, moves.tie)
    ) group by product_id
    union all
    select 'balance ' || contact_id, sum(${OWED}) from documents
    where owner_id = $1 and contact_id is not null group by contact_id
    union all
    select 'cash', coalesce(sum(case
      when kind in ('sale', 'purchaseReturn') then ${PAID_IN_CASH}
      when kind in ('purchase', 'saleReturn') then -${PAID_IN_CASH}
      when kind = 'transfer' and mode = 'cash' then -amount_paisa - coalesce(fee_paisa, 0)
      when kind = 'expense' or direction = 'gave' then coalesce(mobile_paisa, 0) - amount_paisa
      else amount_paisa - coalesce(mobile_paisa, 0)
    end), 0) from documents where owner_id = $1 and ${HAPPENED} and (
      mode = 'cash' or mobile_paisa is not null or kind = 'transfer' or kind = 'cashAdjustment' and mode is null)
  ) as figures where figure <> 0`;

function figuresShown({ stock, balances, totals }: BooksState): Record<string, number> {
  const { cashInPaisa = 0, cashOutPaisa = 0 } = totals.get(ALL_TIME) ?? {};
  const figures = [
    ...[...stock].map(([id, { stockQty }]) => [`stock ${id}`, stockQty] as const),
    ...[...balances].map(([id, { balancePaisa }]) => [`balance ${id}`, balancePaisa] as const),
    ['cash', cashInPaisa - cashOutPaisa] as const,
  ];
  return Object.fromEntries(figures.filter(([, figure]) => figure !== 0));
}

/** The stock, cash and balances that each phone shows are what the documents add up to. */
export async function auditFigures(database: Client, { userId, phones }: Trader): Promise<void> {
  const { rows } = await database.query<{ name: string; figure: number }>(RECOUNT, [userId]);
  const recounted = Object.fromEntries(rows.map(({ name, figure }) => [name, figure]));
  for (const { state } of phones) {
    assert.deepEqual(figuresShown(state), recounted, 'A phone’s figures differ from the recount');
  }
}
