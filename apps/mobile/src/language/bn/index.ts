import { counter } from './counter';
import { groups } from './groups';
import { importing } from './importing';
import { kit } from './kit';
import { ledger } from './ledger';
import { matching } from './matching';
import { photos } from './photos';
import { problems } from './problems';
import { review } from './review';
import { scanner } from './scanner';
import { settings } from './settings';
import { sharing } from './sharing';
import { shop } from './shop';
import { stock } from './stock';
import { trade } from './trade';
import { voice } from './voice';
import { welcome } from './welcome';

/** Without plural rules, Hermes reads 0 as `_other` and a browser as `_one`. Both must suit it. */
export const bn = {
  counter,
  groups,
  importing,
  kit,
  ledger,
  matching,
  photos,
  problems,
  review,
  scanner,
  settings,
  sharing,
  shop,
  stock,
  trade,
  voice,
  welcome,
};
