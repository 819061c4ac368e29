import { access } from './account.access';
import { settings } from './account.settings';
import { welcome } from './account.welcome';
import { counter } from './counter';
import { money } from './counter.money';
import { shop } from './counter.shop';
import { groups } from './groups';
import { kit } from './kit';
import { doubts } from './kit.doubts';
import { photos } from './kit.photos';
import { ledger } from './ledger';
import { buyer } from './ledger.buyer';
import { sharing } from './ledger.sharing';
import { voice } from './ledger.voice';
import { problems } from './problems';
import { stock } from './stock';
import { attention } from './stock.attention';
import { expiry } from './stock.expiry';
import { importing } from './stock.import';
import { scanner } from './stock.scanner';
import { sync } from './sync';
import { trade } from './trade';
import { matching } from './trade.matching';
import { missed } from './trade.missed';
import { orders } from './trade.orders';

/** Without plural rules, Hermes reads 0 as `_other` and a browser as `_one`. Both must suit it. */
export const bn = {
  account: { access, settings, welcome },
  counter: { ...counter, money, shop },
  groups,
  kit: { ...kit, doubts, photos },
  ledger: { ...ledger, buyer, sharing, voice },
  problems,
  stock: { ...stock, attention, expiry, import: importing, scanner },
  sync,
  trade: { ...trade, orders, missed, matching },
};
