import { z } from 'zod';
import { label, name, recordBase } from '../fields/stored';
import { orBlank, typedText } from '../fields/typed';
import { LANGUAGES } from '../text/language';

/** What a user tells us about themselves. Its id is the user's. */
export const profileSchema = recordBase.extend({
  name,
  businessName: name.optional(),
  /** Both head memos and public pages. The phone is free text: a shop may give two, or a landline. */
  address: name.optional(),
  shopPhone: label.optional(),
  language: z.enum(LANGUAGES),
  catalogPublished: z.boolean(),
});

/** What heads a memo or a public page. */
export const letterheadSchema = profileSchema.pick({
  name: true,
  businessName: true,
  address: true,
  shopPhone: true,
});

export const namesFormSchema = z.object({
  name: typedText(name),
  businessName: orBlank(typedText(name)),
  address: orBlank(typedText(name)),
  shopPhone: orBlank(typedText(label)),
});

export type Profile = z.infer<typeof profileSchema>;
export type Letterhead = z.infer<typeof letterheadSchema>;

/** The name that partners and customers see. */
export function tradingName(profile: { name: string; businessName?: string | null }): string {
  return profile.businessName ?? profile.name;
}
