import { DAY_MS, dayOf, HOUR_MS, type Instant, MINUTE_MS } from '../calendar';

/** Time that the app did not see pass. The phone's clock may have been changed in it. */
interface Gap {
  end: Instant;
  ms: number;
}

/** What a phone knows of the time. Only a correction ever moves `time` back. */
export interface ClockLog {
  /** Added to the phone's own clock, it gives the books' time. */
  offsetMs: number;
  /** The books' time when the clock was last read. */
  time: Instant;
  /** When the server last gave the time, or else when the log began. */
  checkedAt: Instant;
  /** The gaps since then. One that is shorter than a later one would never be blamed, and is dropped. */
  gaps: Gap[];
  /** A gap whose length was only guessed, so that `time` is uncertain from there on. */
  guess?: Gap;
  isDateUnknown?: boolean;
}

/** Times from `since` on were wrong by `byMs`. */
export interface Shift {
  since: Instant;
  byMs: number;
}

/** Clocks that differ by less are taken to agree. */
export const CLOCK_TOLERANCE_MS = 1000;
/** How closely a person sets a clock by hand. */
const BY_HAND_MS = 10 * MINUTE_MS;
/** A smaller error seldom changes the date, and can wait for the server. */
const LARGE_ERROR_MS = 12 * HOUR_MS;
/** A longer gap is as likely to be a wrong clock as a closed shop. */
const LONGEST_ABSENCE_MS = 31 * DAY_MS;
const BEFORE_FIRST_RELEASE = Date.UTC(2026, 0);

export function startClockLog(phoneTime: Instant, offsetMs: number): ClockLog {
  const time = Math.max(0, phoneTime + offsetMs);
  const isDateUnknown = time < BEFORE_FIRST_RELEASE || Math.abs(offsetMs) >= LARGE_ERROR_MS;
  return { offsetMs, time, checkedAt: time, gaps: [{ end: time, ms: time }], isDateUnknown };
}

/**
 * Takes a new reading of the phone's clock, after at least `awakeMs`. More may have passed, as no
 * steady clock runs in deep sleep or across a restart. So a jump back is certain, while a jump
 * forward looks like sleep unless it is too long to believe.
 */
export function readClock(log: ClockLog, phoneTime: Instant, awakeMs: number): ClockLog {
  const earliest = log.time + awakeMs;
  const corrected = phoneTime + log.offsetMs;
  if (Math.abs(corrected - earliest) <= CLOCK_TOLERANCE_MS)
    return { ...log, time: Math.max(log.time, corrected) };

  const isBelievable = (time: Instant): boolean =>
    time >= earliest && time - earliest <= LONGEST_ABSENCE_MS;
  function resumeAt(time: Instant): ClockLog {
    const gap = { end: time, ms: time - earliest };
    const gaps = [...log.gaps.filter(({ ms }) => ms > gap.ms), gap];
    return { ...log, offsetMs: time - phoneTime, time, gaps };
  }

  // A slow clock that has gained as much as it lacked was either put right, or left for that long.
  const couldBeEither = log.offsetMs >= LARGE_ERROR_MS && isBelievable(phoneTime);
  const wasPutRight = isBelievable(corrected)
    ? couldBeEither && phoneTime - earliest <= BY_HAND_MS
    : isBelievable(phoneTime);
  if (wasPutRight) return { ...resumeAt(phoneTime), guess: undefined, isDateUnknown: false };
  if (isBelievable(corrected))
    return { ...resumeAt(corrected), isDateUnknown: couldBeEither || log.isDateUnknown };

  const time = earliest + 1;
  const isDateUnknown = dayOf(phoneTime) !== dayOf(time) && Math.abs(phoneTime - time) > BY_HAND_MS;
  return { ...resumeAt(time), guess: { end: time, ms: 0 }, isDateUnknown };
}

/**
 * Sets the log to the right time, and says which earlier times were wrong. The error is blamed on
 * the guess, or else on the latest gap that can hold it, so that no right time is moved.
 */
export function correctClock(log: ClockLog, time: Instant): { log: ClockLog; shifts: Shift[] } {
  const errorMs = time - log.time;
  const shifts = Math.abs(errorMs) > CLOCK_TOLERANCE_MS ? shiftsFor(log, errorMs) : [];
  const gaps = log.gaps.map(({ end, ms }) => ({
    end: shifted(end, shifts),
    ms: ms + (shifts.find(({ since }) => since === end)?.byMs ?? 0),
  }));
  return {
    log: { offsetMs: log.offsetMs + errorMs, time, checkedAt: log.checkedAt, gaps },
    shifts,
  };
}

function shiftsFor({ gaps, guess }: ClockLog, errorMs: number): Shift[] {
  const blamed = gaps.concat(guess ?? []).findLast(({ ms }) => ms + errorMs >= -MINUTE_MS);
  // When no one gap is long enough, the clock was put forward in several steps.
  let leftMs = errorMs;
  return (blamed ? [blamed] : gaps).map(({ end, ms }) => {
    const byMs = Math.max(leftMs, -ms);
    leftMs -= byMs;
    return { since: end, byMs };
  });
}

export function shifted(time: Instant, shifts: readonly Shift[]): Instant {
  return shifts.reduce((sum, { since, byMs }) => (time >= since ? sum + byMs : sum), time);
}
