/** One line of short facts, without the ones that are missing: `Receipt 12 · UPI`. */
export const joinFacts = (facts: readonly unknown[]): string => facts.filter(Boolean).join(' · ');
