/** No I or O, which would be read as digits on a slip of paper. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** "A-17". The letters stand for the phone's seat, which no other phone of the shop has. */
export function receiptNumber(seat: number, serial: number): string {
  let letters = '';
  for (let rest = seat; rest > 0; rest = Math.floor((rest - 1) / LETTERS.length)) {
    letters = LETTERS.charAt((rest - 1) % LETTERS.length) + letters;
  }
  return `${letters}-${serial}`;
}
