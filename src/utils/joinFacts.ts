/** `Channel A · 2:20`, leaving out the facts that are missing. */
export function joinFacts(facts: readonly (string | false | 0 | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
