export default `
create table quests (
  id uuid primary key,
  title text not null,
  condition_type text not null check (condition_type in ('spinDays', 'draws', 'skewers', 'visits')),
  target int not null check (target > 0),
  reward_points int not null check (reward_points > 0),
  starts_at timestamptz not null,
  -- Equal to starts_at for a quest that was called off before it began.
  ends_at timestamptz not null check (ends_at >= starts_at)
);
create index quests_by_end on quests (ends_at, id);

-- Progress is counted from spins, plays and receipts; only the claim is kept.
-- The quest is no foreign key, since every claim would then lock the same row.
create table quest_claims (
  owner_id uuid not null references owners on delete cascade,
  quest_id uuid not null,
  claimed_at timestamptz not null,
  primary key (owner_id, quest_id)
);
`;
