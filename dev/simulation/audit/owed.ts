/** What a document adds to a balance, from its raw columns. The product's own sums are not read. */
export const OWED = `case
  when deleted or link_state in ('waiting', 'ordered') then 0
  when posted_paisa is not null then posted_paisa
  when kind in ('sale', 'purchaseReturn') then total_paisa - paid_paisa
  when kind in ('purchase', 'saleReturn') then paid_paisa - total_paisa
  when direction = 'gave' then amount_paisa
  when direction = 'got' then -amount_paisa
end`;
