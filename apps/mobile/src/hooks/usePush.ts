import { useEffect } from 'react';
import { push } from '@/lib/push';
import { notify } from '@/src/state/toast';
import { sendPushToken } from './account';
import { useMe } from './useMe';

/** Keeps the push service on only while a member who wants notifications is signed in. */
export function usePush(): void {
  const member = useMe().data?.member;
  const listenerId = member?.notificationsOn ? member.id : null;

  useEffect(() => {
    void push.setEnabled(listenerId !== null);
    if (listenerId === null) return;
    void sendPushToken();
    return push.onMessage(({ title }) => notify(title, 'info'));
  }, [listenerId]);
}
