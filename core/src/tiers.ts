export const PLAN_TIERS = ['free', 'standard', 'pro'] as const;
export type PlanTier = (typeof PLAN_TIERS)[number];

/** Active students allowed; null is unlimited. */
export const STUDENT_LIMITS: Record<PlanTier, number | null> = {
  free: 50,
  standard: 300,
  pro: null,
};

export const tierHolds = (tier: PlanTier, students: number): boolean =>
  students <= (STUDENT_LIMITS[tier] ?? Infinity);

export const smallestTierFor = (students: number): PlanTier =>
  PLAN_TIERS.find((tier) => tierHolds(tier, students)) ?? 'pro';
