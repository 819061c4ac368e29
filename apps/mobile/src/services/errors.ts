import { problemIn } from '@jorakhata/domain/fields/problem';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { TFunction } from 'i18next';
import { ZodError } from 'zod';
import { DamagedStore } from '@/database/storage/damage';
import { StorageFailure } from '@/database/storage/row-store';
import type { CrashReporter } from '@/device/device';
import { Unreachable } from './api';

/** Whether an error comes from the network, server, storage or input, rather than from a bug. */
export function isExpectedError(error: unknown): boolean {
  return [Refusal, Unreachable, StorageFailure, ZodError].some((kind) => error instanceof kind);
}

export function reportUnexpected(crashes: CrashReporter, error: unknown): undefined {
  if (!isExpectedError(error)) crashes.report(error);
}

/** What went wrong and what to do, in the user's words. */
export function explainError(t: TFunction, error: unknown): string {
  if (error instanceof Refusal) {
    const minutes = Math.ceil((error.details.retryAfterSeconds ?? 0) / 60);
    const wait = minutes > 0 ? ` ${explainWait(t, minutes)}` : '';
    return t(`problems.refusal.${error.code}`) + wait;
  }
  if (error instanceof ZodError) return t(`problems.field.${problemIn(error.issues[0]?.message)}`);
  if (error instanceof Unreachable) return t('problems.unreachable');
  if (error instanceof DamagedStore) return t('sync.damage.notNow');
  return t(error instanceof StorageFailure ? 'problems.storage' : 'problems.unknown');
}

function explainWait(t: TFunction, minutes: number): string {
  const hours = Math.ceil(minutes / 60);
  if (hours <= 2) return t('problems.retryIn', { count: minutes });
  if (hours <= 48) return t('problems.retryInHours', { count: hours });
  return t('problems.retryInDays', { count: Math.ceil(hours / 24) });
}
