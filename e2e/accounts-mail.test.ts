import { afterAll, test } from 'vitest';
import { startMailbox } from '../apps/server/test/mailbox';
import { field, fillRegistration } from './support/accounts';
import { balanceOnHome, button, loseNextReply } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const mailbox = await startMailbox();
afterAll(() => mailbox.stop());
const { server, open } = await useStage({ env: { SMTP_URL: mailbox.url } });

test('registering asks for the mailed code, and only the newest one works', async () => {
  const email = 'new@example.com';
  const page = await open(`/sign-in?device=${(await server.guest({ points: 15 })).deviceId}`);
  await fillRegistration(page, email);
  await button(page, 'Send code').click();
  const first = await mailbox.nextCode(email);
  await button(page, 'Send a new code').click();
  await sees(page, 'A new code is on its way');

  await field(page, '6-digit code').fill(first);
  await button(page, 'Finish registering').click();
  await sees(page, 'That code is wrong or has expired');
  await expectAccessible(page);
  await field(page, '6-digit code').fill(await mailbox.nextCode(email));
  await button(page, 'Finish registering').click();
  await balanceOnHome(page, 15);
});

test('a forgotten password is reset from the deletion page, even if the reply is lost', async () => {
  const { email } = await server.member({ points: 42 });
  const page = await open('/account/delete');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await sees(page, 'Reset your password');
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await mailbox.nextCode(email));
  await field(page, 'New password').fill('a-new-password');
  await expectAccessible(page);

  await loseNextReply(page, '/auth/reset');
  await button(page, 'Save and sign in').click();
  await sees(page, 'Something went wrong, try again');
  await button(page, 'Save and sign in').click();
  await balanceOnHome(page, 42);
});
