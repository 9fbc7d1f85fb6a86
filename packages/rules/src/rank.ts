/** The skewer totals at which stages 1 to 5 begin. */
export const STAGE_THRESHOLDS: readonly number[] = [0, 30, 100, 300, 1000];

export const rankStageOf = (skewerTotal: number): number =>
  STAGE_THRESHOLDS.filter((threshold) => skewerTotal >= threshold).length;
