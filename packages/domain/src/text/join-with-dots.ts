/** Joins the parts of a line that apply: "4 Jan · Gave". */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
