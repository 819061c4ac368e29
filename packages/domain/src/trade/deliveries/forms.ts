import { z } from 'zod';
import { paisa, quantity } from '../../fields/stored';
import { orBlank, typedAmount, typedQuantity } from '../../fields/typed';
import { MONEY_MODES } from '../../money/amount';

export const goodsLineFormSchema = z.object({
  qty: typedQuantity(quantity),
  unitPricePaisa: orBlank(typedAmount(paisa)),
});

export const paidFormSchema = z.object({
  paidPaisa: orBlank(typedAmount(paisa)),
  mode: z.enum(MONEY_MODES),
});
