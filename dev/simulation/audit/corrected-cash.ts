/** The cash that corrections moved themselves, in the books of user $1 that lack their originals. */
export const CORRECTED_CASH = `(
  select coalesce(sum(
    sign * case when copy.kind = 'sale' or copy.direction = 'got' then 1 else -1 end * case copy.mode
      when 'cash' then coalesce("paidPaisa", "amountPaisa")
      else coalesce("paidPaisa", "amountPaisa") - "mobilePaisa"
    end
  ), 0)
  from documents,
    lateral (values (before, -1), (after, 1)) as side(fields, sign),
    jsonb_to_record(fields) as copy(
      kind text, direction text, mode text, "amountPaisa" bigint, "paidPaisa" bigint, "mobilePaisa" bigint
    )
  where owner_id = $1 and lacks_original
)`;
