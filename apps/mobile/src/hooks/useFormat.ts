import { useStore } from 'zustand';
import { type Format, formatFor } from '@/language/format';
import { useAccount } from '@/providers/contexts';

export function useFormat(): Format {
  return formatFor(useStore(useAccount().preferences, (preferences) => preferences.language));
}
