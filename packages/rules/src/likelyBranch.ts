import { nearestFirst, type Position } from './distance';

export interface BranchClues {
  favorites: ReadonlySet<string>;
  lastUsedId: string | null;
  position: Position | null;
}

/** The branches that a member is most likely sitting in, likeliest first. With no clue, none. */
export function likelyBranches<Branch extends Position & { id: string }>(
  branches: Branch[],
  { favorites, lastUsedId, position }: BranchClues,
): Branch[] {
  const lastUsed = branches.filter(({ id }) => id === lastUsedId);
  const starred = [...lastUsed, ...branches].filter(({ id }) => favorites.has(id));
  const nearest = position ? nearestFirst(branches, position) : [];
  const [firstStarred, ...otherStarred] = nearestFirst(starred, position);
  // The nearest branch stays close to the top, for a member who is away from their usual ones.
  const likely = [firstStarred, ...lastUsed, nearest[0], ...otherStarred, ...nearest];
  return [...new Set(likely)].filter((branch) => branch !== undefined);
}
