import type { Member } from '@loyalty/contract/owner';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { useMe } from '@/src/hooks/useMe';
import { useIsMember } from '@/src/state/session';
import { LeaveGuard } from './LeaveGuard';

/** A screen about the member, which closes if there is none. */
export function MembersOnly({ children }: { children: (member: Member) => ReactNode }): ReactNode {
  const me = useMe();
  const isMember = useIsMember();
  if (me.data?.member) return children(me.data.member);
  return (
    <ScreenFrame>
      <LeaveGuard isDone={!isMember} />
      <Loaded query={me}>{() => null}</Loaded>
    </ScreenFrame>
  );
}
