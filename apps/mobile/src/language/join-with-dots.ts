/** Joins the parts of a line that apply: "4 Jan · Gave". */
export function joinWithDots(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
