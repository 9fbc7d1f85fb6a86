import type { ReactNode } from 'react';

export type Mode = 'register' | 'signIn' | 'reset';

interface Typed {
  email: string;
  password: string;
}

export interface ModeProps {
  /** Carried from one form to the next, so that nothing is typed twice. */
  typed: Typed;
  /** Why the user was sent here. */
  notice: ReactNode;
  onSwitch: (mode: Mode, typed: Partial<Typed>) => void;
}
