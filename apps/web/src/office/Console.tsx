import { getOfficeUser } from '@loyalty/contract/office/session';
import type { ReactNode } from 'react';
import { Router } from 'wouter';
import { useCall } from '@/api/hooks';
import { Loaded } from '@/ui/Loaded';
import { OfficeUserContext, useIsSignedIn } from './session';
import { Shell } from './Shell';
import { SignIn } from './SignIn';

function SignedIn(): ReactNode {
  const user = useCall(getOfficeUser, {});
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
    </OfficeUserContext>
  );
}

export function Console(): ReactNode {
  return useIsSignedIn() ? <SignedIn /> : <SignIn />;
}
