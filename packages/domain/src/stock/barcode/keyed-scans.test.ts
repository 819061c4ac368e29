import { expect, test } from 'vitest';
import { KeyedScans } from './keyed-scans';

const [SOAP, OIL, UNKNOWN] = ['5030159003930', '8941100500392', '9780201310054'];
const isKnown = (code: string) => [SOAP, OIL, 'AB-12', '0054'].includes(code);

function field() {
  const scans = new KeyedScans();
  let [text, now] = ['', 0];
  const keys = (typed: string, gapMs: number) => {
    now += 1000;
    for (const key of typed) scans.change((text += key), (now += gapMs));
    now += gapMs;
  };
  return {
    type: (typed: string) => keys(typed, 250),
    scan: (code: string) => keys(code, 5),
    enter({ isEmptied = true } = {}) {
      const { codes } = scans.enter(text, now, isKnown);
      if (isEmptied) text = '';
      return codes;
    },
  };
}

test.each([
  ['sab', SOAP, [SOAP]],
  ['25', SOAP, [SOAP]],
  ['sab', UNKNOWN, [UNKNOWN]],
  ['sab', 'AB-12', ['AB-12']],
  ['sab', '10234', ['10234']],
  ['', '1023', ['1023']],
  ['', UNKNOWN, [UNKNOWN]],
  ['', SOAP + OIL, [SOAP, OIL]],
  ['', `sab${SOAP}${SOAP}`, [SOAP, SOAP]],
])('after typing "%s", a scan of %s is %j', (typed, scanned, codes) => {
  const { type, scan, enter } = field();
  type(typed);
  scan(scanned);
  expect(enter()).toEqual(codes);
});

test.each(['1500', '20+35+12', 'sugar 0054', ''])('a person’s "%s" is no scan', (typed) => {
  const { type, enter } = field();
  type(typed);
  expect(enter()).toEqual([]);
});

test.each([true, false])('each scan counts once (the field is emptied: %s)', (isEmptied) => {
  const { scan, enter } = field();
  const read = [SOAP, SOAP, OIL, '', 'AB-12'].flatMap((code) => {
    scan(code);
    return enter({ isEmptied });
  });
  expect(read).toEqual([SOAP, SOAP, OIL, 'AB-12']);
});
