import { useEffect } from 'react';
import { push } from '@/lib/push';
import { notify } from '@/src/state/toast';
import { saveProfile } from './account';
import { useMe } from './useMe';

async function sendToken(): Promise<void> {
  const pushToken = await push.register();
  if (pushToken) await saveProfile({ pushToken });
}

/** Keeps the push service on only while a member who wants notifications is signed in. */
export function usePush(): void {
  const member = useMe().data?.member;
  const listenerId = member?.notificationsOn ? member.id : null;

  useEffect(() => {
    void push.setEnabled(listenerId !== null);
    if (listenerId === null) return;
    // A token that cannot be sent now is sent at the next launch.
    sendToken().catch(() => {});
    return push.onMessage(({ title }) => notify(title, 'info'));
  }, [listenerId]);
}
