import { deleteMe, type MemberSession, signInMember } from '@loyalty/contract/accounts';
import { getChain } from '@loyalty/contract/chain';
import { KEPT_AFTER_DELETION } from '@loyalty/rules/deletion';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { isRefusal, Refused, send } from '@/api/client';
import { useCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useCommonText } from '@/locales/common';
import { useDeletionText } from '@/locales/deletion';
import { Button, buttonClass } from '@/ui/Button';
import { Details } from '@/ui/Details';
import { FormCard } from '@/ui/FormCard';
import { ErrorNotice, Notice } from '@/ui/Notice';
import { SignInForm } from '@/ui/SignInForm';

function Terms(): ReactNode {
  const t = useDeletionText();
  return (
    <div className="flex flex-col gap-2 rounded-button bg-tile p-3 text-sm text-label">
      <p>{t('whatGoes')}</p>
      <p className="font-medium">{t('whatStays')}</p>
      <ol className="flex list-decimal flex-col gap-1 pl-[1.5em] text-quiet">
        {KEPT_AFTER_DELETION.map((kept) => (
          <li key={kept}>{t(kept)}</li>
        ))}
      </ol>
    </div>
  );
}

function Identify({ onDone }: { onDone: (session: MemberSession) => void }): ReactNode {
  const t = useDeletionText();
  const chain = useCall(getChain, {}).data;
  return (
    <FormCard title={t('title')} lead={t('signInLead')}>
      <SignInForm call={signInMember} submitLabel={t('next')} onDone={onDone}>
        {/* The app's web build holds the reset form. */}
        <a href="/sign-in?reason=forgot" className={buttonClass('plain')}>
          {t('forgot')}
        </a>
      </SignInForm>
      <Terms />
      {chain?.contact && <p className="text-xs text-quiet">{t('contact', { contact: chain.contact })}</p>}
    </FormCard>
  );
}

function Confirm({ session, onKeep }: { session: MemberSession; onKeep: () => void }): ReactNode {
  const t = useDeletionText();
  const common = useCommonText();
  const format = useFormat();
  const { token, member } = session;
  const [wasUnanswered, setWasUnanswered] = useState(false);
  const deletion = useMutation({
    mutationFn: () =>
      send(deleteMe, { token }).catch((error: unknown) => {
        // The token ends with the account, so an earlier try whose answer was lost did delete it.
        if (wasUnanswered && isRefusal(error, 'UNAUTHORIZED')) return;
        if (!(error instanceof Refused)) setWasUnanswered(true);
        throw error;
      }),
  });
  if (deletion.isSuccess) {
    return (
      <FormCard title={t('title')}>
        <Notice tone="green">{t('deleted')}</Notice>
      </FormCard>
    );
  }
  return (
    <FormCard title={t('title')}>
      <Details
        rows={[
          [t('nickname'), member.nickname],
          [common('email'), member.authSubject],
          [t('points'), format.number(member.pointBalance)],
        ]}
      />
      <Terms />
      <ErrorNotice error={deletion.error} />
      <div className="flex flex-col gap-2">
        <Button variant="danger" busy={deletion.isPending} onClick={() => deletion.mutate()}>
          {t('confirm')}
        </Button>
        <Button variant="outline" disabled={deletion.isPending} onClick={onKeep}>
          {t('keep')}
        </Button>
      </div>
    </FormCard>
  );
}

/** The token is held in memory alone, so a shared computer keeps nothing. */
export function DeletionPage(): ReactNode {
  const [session, setSession] = useState<MemberSession | null>(null);
  return session ? (
    <Confirm session={session} onKeep={() => setSession(null)} />
  ) : (
    <Identify onDone={setSession} />
  );
}
