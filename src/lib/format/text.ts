/** Joins the parts of a subtitle with a middle dot, and leaves out the absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
