import { readFile } from 'node:fs/promises';
import { setSpecialDate } from '@loyalty/contract/office/stores';
import { createReservation } from '@loyalty/contract/reservations';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { branchSignIn, diner } from '../apps/server/test/reservations';
import { addTestStore } from '../apps/server/test/stores';
import { button, loseNextReply } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, open, openConsole } = await useStage();
const FRIDAY = '2027-01-08';

const branch = (fields = {}) => addTestStore(server, { hours: '17:00-26:00', bookingSeats: 4, ...fields });
const bookings = (id: string) =>
  server.sql('select name, state from reservations where store_id = $1 order by serial', [id]);

async function fillIn(page: Page, time: string) {
  await button(page, '4 people').click();
  await button(page, 'Fri, Jan 8').click();
  await button(page, time).click();
  await page.getByLabel('Name').fill('<b>Hanako</b>');
  await page.getByLabel('Phone').fill('０９０-１２３４-５６７８');
}

test('Reserve in the app, book, find it on the day sheet, cancel by link, and the time is free again', async () => {
  const { id, code } = await branch();
  const app = await open(`/stores/${id}`);
  const [page] = await Promise.all([app.context().waitForEvent('page'), button(app, 'Reserve').click()]);
  await fillIn(page, '19:00');
  await page.getByLabel('Request').fill('No eggs');
  await expectAccessible(page);
  await button(page, 'Book this table').click();
  await sees(page, 'Your table is booked');
  await expectAccessible(page);
  const link = page.url();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Add to calendar').click(),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toContain('DTSTART:20270108T100000Z');

  const sheet = await openConsole(`/reservations?date=${FRIDAY}`, await branchSignIn(server, id));
  const line = sheet.getByRole('listitem').filter({ hasText: '<b>Hanako</b>' });
  expect(await line.innerText()).toMatch(/19:00.*4 people.*090-1234-5678.*No eggs/s);
  expect(await sheet.getByRole('link', { name: 'Branches' }).count()).toBe(0);
  await expectAccessible(sheet);

  await page.goto(`/book/${code}`);
  await page.getByRole('link', { name: /Fri, Jan 8 at 19:00/ }).waitFor();
  await button(page, 'Fri, Jan 8').click();
  await button(page, '19:00 Full').waitFor();

  const otherPhone = await open(link);
  await button(otherPhone, 'Cancel booking').click();
  await otherPhone.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
  await sees(otherPhone, 'This booking is cancelled');

  await page.reload();
  await button(page, 'Fri, Jan 8').click();
  await button(page, '19:00').waitFor();
  await page.getByText('Your coming booking').waitFor({ state: 'detached' });
  // Nobody touches the day sheet: it refreshes itself.
  await line.getByText('Cancelled').waitFor();
});

test('a time taken meanwhile offers the nearest free ones, and keeps what was typed', async () => {
  const { id, code } = await branch();
  const page = await open(`/book/${code}`, {
    viewport: { width: 320, height: 640 },
    timezoneId: 'America/New_York',
  });
  await fillIn(page, '22:30');
  await server.ok(createReservation, { params: { id }, body: diner(`${FRIDAY}T22:30`) });
  await button(page, 'Book this table').click();

  const offer = page.getByRole('status').filter({ hasText: '22:30 is full' });
  await offer.waitFor();
  expect(await offer.getByRole('button').allInnerTexts()).toEqual(['20:00', '20:30', '00:30']);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectAccessible(page);
  await offer.getByRole('button', { name: '00:30' }).click();
  await button(page, 'Book this table').click();
  await sees(page, 'Your table is booked');
  await sees(page, 'Night of Fri, Jan 8 at 00:30 (early on Sat, Jan 9)');
});

test('after a lost reply, trying again shows the one booking', async () => {
  const { id, code } = await branch();
  const page = await open(`/book/${code}`);
  await fillIn(page, '19:00');
  await loseNextReply(page, `/stores/${id}/reservations`);
  await button(page, 'Book this table').click();
  await sees(page, 'Something went wrong, try again');
  await button(page, 'Book this table').click();
  await sees(page, 'Your table is booked');
  expect(await bookings(id)).toHaveLength(1);
});

test("the page speaks the app's language, says what is missing, and sends other branches' diners to the phone", async () => {
  const { code } = await branch({ code: '東.01' });
  const page = await open(`/book/${code}?lang=ja`);
  await button(page, 'この内容で予約する').click();
  await sees(page, '時間をお選びください');
  await sees(page, '電話番号を市外局番から入力してください');

  await page.goto(`/book/${(await branch({ bookingSeats: null })).code}?lang=en`);
  await sees(page, 'This branch does not take bookings online.');
  expect(await page.getByRole('link', { name: /Call/ }).getAttribute('href')).toBe('tel:0300000001');
  await page.goto('/book/none');
  await sees(page, 'There is no such branch.');
});

test('staff add a phone booking, mark it, stop online booking, and are told whom to call', async () => {
  const { id, code } = await branch();
  const sheet = await openConsole(`/reservations?date=${FRIDAY}`, await branchSignIn(server, id));
  await button(sheet, 'Add phone booking').click();
  await sheet.getByLabel('Time').selectOption({ label: '23:00 · 4 free' });
  await sheet.getByLabel('Party size').fill('5');
  await sheet.getByLabel('Name').fill('Suzuki');
  await sheet.getByLabel('Phone', { exact: true }).fill('03-1234-5678');
  await button(sheet, 'Save').click();
  await sees(sheet, 'That time cannot be booked.');
  await expectAccessible(sheet);
  await sheet.getByLabel('Party size').fill('３');
  await button(sheet, 'Save').click();

  await button(sheet, 'Arrived').click();
  await button(sheet, 'Undo').waitFor();
  expect(await bookings(id)).toEqual([{ name: 'Suzuki', state: 'arrived' }]);
  await button(sheet, 'Still to come · 0').click();
  await sees(sheet, 'Nobody is still to come');
  await button(sheet, 'All · 1').click();
  await button(sheet, 'Undo').click();

  await button(sheet, 'Stop online booking').click();
  await sees(sheet, 'Online booking is stopped for this day.');
  expect(await button(await open(`/book/${code}`), 'Fri, Jan 8 Not bookable online').isDisabled()).toBe(true);

  await server.ok(setSpecialDate, {
    token: await server.officeToken(),
    params: { id, date: FRIDAY },
    body: { hours: '17:00-22:00' },
  });
  const office = await openConsole('/stores');
  await button(office, '1 booking needs a call').click();
  await sees(office, '03-1234-5678');
  await expectAccessible(office);
  await button(office, 'Fri, Jan 8 at 23:00').click();
  await office.getByRole('listitem').getByText('Call: outside hours').waitFor();
  await button(office, 'Cancel booking').click();
  await office.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
  await button(office, '1 booking needs a call').waitFor({ state: 'detached' });
});

test("signing out leaves nothing of a branch's bookings for the next person", async () => {
  const [first, second] = [await branch(), await branch({ name: '二号店' })];
  await server.ok(createReservation, { params: first, body: diner('2027-01-06T19:00', { name: 'Private' }) });
  const page = await openConsole('', await branchSignIn(server, first.id));
  await sees(page, 'Private');
  await button(page, 'Sign out').click();
  await page.getByLabel('Email').waitFor();
  await expectAccessible(page);

  const { email, password } = await branchSignIn(server, second.id);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('wrong');
  await button(page, 'Sign in').click();
  await sees(page, 'The email address or the password is wrong.');
  await page.getByLabel('Password').fill(password);
  await button(page, 'Sign in').click();
  await sees(page, 'No bookings for this day');
  expect(await page.content()).not.toContain('Private');
});
