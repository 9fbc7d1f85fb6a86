import { getOfficeUser } from '@loyalty/contract/office/session';
import type { ReactNode } from 'react';
import { Router } from 'wouter';
import { useCall } from '@/api/hooks';
import { Loaded } from '@/ui/Loaded';
import { OfficeUserContext, useSession } from './session';
import { Shell } from './Shell';
import { SignIn, SignInAgain } from './SignIn';

function SignedIn({ hasToken }: { hasToken: boolean }): ReactNode {
  const user = useCall(getOfficeUser, {});
  if (!user.data && !hasToken) return <SignIn />;
  if (!user.data) {
    return (
      <main className="mx-auto max-w-md p-8">
        <Loaded query={user}>{() => null}</Loaded>
      </main>
    );
  }
  return (
    <OfficeUserContext value={user.data}>
      <Router base="/office">
        <Shell />
      </Router>
      {!hasToken && <SignInAgain />}
    </OfficeUserContext>
  );
}

export function Console(): ReactNode {
  const { userId, token } = useSession();
  return userId ? <SignedIn key={userId} hasToken={token !== null} /> : <SignIn />;
}
