import { createSavedState } from './savedState';

/** When this phone sent a registration that got no answer, and so may have moved the guest's holdings. */
export const useRegistration = createSavedState<{ unansweredSince: number | null }>('registration', {
  unansweredSince: null,
});
