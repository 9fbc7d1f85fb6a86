import { mailboxOf } from '@loyalty/rules/text';
import type { Context } from '../../platform/context';
import { forgetTries } from '../../platform/limits';
import { mailLimits } from '../../platform/mail/mail';
import type { Owner } from '../../platform/sessions';
import { forgetCodes } from './codes';
import { findAccount, lockOwner } from './members';
import { FAILED_SIGN_INS } from './passwords';

/** Foreign keys take all that hangs on the owner; this clears what is kept by address or as free text. */
export async function deleteOwner(context: Context, owner: Owner): Promise<void> {
  await context.db.transaction().execute(async (tx) => {
    await lockOwner(tx, owner);
    const account = await findAccount(tx, 'ownerId', owner.ownerId);
    if (account) {
      await forgetCodes(context, tx, account.email);
      await forgetTries(context, tx, [FAILED_SIGN_INS], account.email);
      await forgetTries(context, tx, mailLimits('code'), mailboxOf(account.email));
    }
    await tx
      .updateTable('changes')
      .set({ memberId: null, note: null })
      .where('memberId', '=', owner.ownerId)
      .execute();
    await tx.deleteFrom('owners').where('id', '=', owner.ownerId).execute();
  });
}
