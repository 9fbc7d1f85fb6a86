import { normalizeIP } from '@fastify/rate-limit';
import {
  addPhoneBooking,
  getDaySheet,
  listStranded,
  markReservation,
  setBookingStop,
} from '@loyalty/contract/office/reservations';
import {
  cancelReservation,
  createReservation,
  getBookingPage,
  getReservation,
  getReservationCalendar,
  listSlots,
} from '@loyalty/contract/reservations';
import { HOUR_MS } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import type { Rate } from '../../platform/limits';
import { found } from '../../platform/refusal';
import { branchInScope } from '../../platform/sessions';
import { findStore } from '../stores/load';
import { bookTable } from './book';
import { calendarFile, mailConfirmation } from './confirmation';
import { markBooking, readDaySheet, setStop } from './day-sheet';
import { eraseDiners } from './erasure';
import { cancelByLink, manageToken, manageUrl, openByLink, toReservation } from './manage';
import { offerDays, offerTimes } from './offer';
import { listStrandedBookings } from './stranded';

const BOOKINGS_PER_ADDRESS: Rate = { max: 60, windowMs: HOUR_MS };

function dinerRoutes(api: Api, context: Context): void {
  const { db } = context;
  api.on(getBookingPage, async ({ params, now }) => {
    const store = found(await findStore(db, params, now));
    return { store, days: await offerDays(db, store, now) };
  });
  api.on(listSlots, async ({ params, query, now }) =>
    offerTimes(db, found(await findStore(db, params, now)), query, now),
  );
  api.on(
    createReservation,
    async ({ params, body: { language, ...body }, key, now, request }) => {
      const { booking, store, isReplay } = await bookTable(context, {
        storeId: params.id,
        channel: 'online',
        body,
        key,
        now,
        address: normalizeIP(request.ip),
      });
      const reservation = toReservation(booking, store, now);
      if (body.email && !isReplay) await mailConfirmation(context, body.email, reservation, language, now);
      return {
        reservation,
        manageUrl: manageUrl(context, reservation),
        manageToken: manageToken(context, booking.id),
      };
    },
    { perAddress: BOOKINGS_PER_ADDRESS },
  );
  api.on(getReservation, ({ params, now }) => openByLink(context, params.token, now));
  api.on(cancelReservation, ({ params, now }) => cancelByLink(context, params.token, now));
  api.on(getReservationCalendar, async ({ params, query, now }) =>
    calendarFile(context, await openByLink(context, params.token, now), query.language, now),
  );
}

function staffRoutes(api: Api, context: Context): void {
  const { db } = context;
  api.on(getDaySheet, ({ staff, params, query, now }) =>
    readDaySheet(db, branchInScope(staff, params.id), query.date, now),
  );
  api.on(addPhoneBooking, async ({ staff, params, body, key, now }) => {
    const storeId = branchInScope(staff, params.id);
    return (await bookTable(context, { storeId, channel: 'phone', body, key, now })).booking;
  });
  api.on(markReservation, ({ staff, params, body, now }) =>
    markBooking(db, staff, params.id, body.state, now),
  );
  api.on(setBookingStop, async ({ staff, params, body, now }) => {
    await setStop(db, branchInScope(staff, params.id), params.date, body.stopped, now);
    return {};
  });
  api.on(listStranded, ({ staff, query, now }) =>
    listStrandedBookings(context, branchInScope(staff, query.storeId), now),
  );
}

export const reservations: Feature = {
  routes(api, context) {
    dinerRoutes(api, context);
    staffRoutes(api, context);
  },
  jobs: [eraseDiners],
};
