import { createSavedState } from './savedState';

/** The voucher last used on this phone. Only its stamp can be live, so two phones cannot show one discount. */
export const useOwnStamp = createSavedState<{ voucherId: string | null }>('stamp', { voucherId: null });
