import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form that holds what was typed, and submits what its schema makes of that. */
export function useSchemaForm<Typed extends FieldValues, Saved>(
  schema: z.ZodType<Saved, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Saved> {
  return useForm<Typed, unknown, Saved>({ resolver: zodResolver(schema), defaultValues });
}
