/** The skewer totals at which stages 1 to 5 begin. */
export const STAGE_THRESHOLDS: readonly number[] = [0, 30, 100, 300, 1000];

export const rankStageOf = (skewerTotal: number): number =>
  STAGE_THRESHOLDS.filter((threshold) => skewerTotal >= threshold).length;

/** The stretch from the current stage to the next, or null at the last stage. */
export function nextStage(skewerTotal: number): { stage: number; from: number; at: number } | null {
  const stage = rankStageOf(skewerTotal);
  const [from = 0, at] = STAGE_THRESHOLDS.slice(stage - 1);
  return at === undefined ? null : { stage: stage + 1, from, at };
}
