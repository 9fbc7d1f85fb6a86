import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import type { ScreenProps, SignInReason } from '../routes';
import type { Mode } from './modes';
import { RegisterSteps } from './RegisterSteps';
import { ResetSteps } from './ResetSteps';
import { SignInForm } from './SignInForm';

const FORMS = { register: RegisterSteps, signIn: SignInForm, reset: ResetSteps };
const REASONS = ['voucher', 'quests', 'rank', 'expired'] as const;

function firstMode(reason?: SignInReason): Mode {
  if (reason === 'forgot') return 'reset';
  return reason === 'expired' || reason === 'returning' ? 'signIn' : 'register';
}

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const asked = route.params?.reason;
  const [mode, setMode] = useState(firstMode(asked));
  const [typed, setTyped] = useState({ email: '', password: '' });
  // A link can carry any reason.
  const reason = REASONS.find((known) => known === asked);
  const Form = FORMS[mode];
  return (
    <Form
      typed={typed}
      notice={reason && <Notice tone="purple" message={t(`account.${reason}`)} />}
      onSwitch={(next, carried) => {
        setTyped({ ...typed, ...carried });
        setMode(next);
      }}
    />
  );
}
