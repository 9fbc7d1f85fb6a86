import { z } from 'zod';
import { defineCall } from './call';
import { done, idParams, instant, pageOf, timestamp } from './fields';

export const hoursRange = z.object({
  open: z.string().describe('HH:MM'),
  close: z.string().describe('HH:MM; on the next day when it is not later than `open`'),
  lastOrder: z.string().nullable(),
});

const weekday = z.number().describe('0 is Sunday');

const specialDate = z.object({
  date: z.string().meta({ format: 'date' }),
  hours: z.array(hoursRange).describe('Empty when the branch is closed that day'),
});

export const regularHours = z.object({
  hours: z.array(hoursRange.extend({ weekday })),
  daysOff: z.array(weekday).describe('Closed even on a holiday or its eve'),
  holidayHours: z.array(hoursRange).nullable().describe('Null follows the weekday; empty is closed'),
  holidayEveHours: z.array(hoursRange).nullable(),
});

/** It is also the `Schedule` that the hours rules take. */
export const store = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  kana: z.string().nullable(),
  prefecture: z.string().describe('In Japanese, such as 東京都'),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string().nullable(),
  ...regularHours.shape,
  specialDates: z.array(specialDate).describe('From yesterday on, in order'),
  note: z.string().nullable(),
  reservationUrl: z.string().nullable().describe("The branch's own page: http or https"),
  bookingSeats: z.number().nullable().describe('When set, and with no page of its own, /book/{code} books'),
  acceptsVouchers: z.boolean().describe('False until the branch has a PIN'),
});
export type Store = z.output<typeof store>;

export const storeList = pageOf(store).extend({
  holidays: z.array(z.string()).describe("Japan's public holidays, from last week to two years ahead"),
});
export type StoreList = z.output<typeof storeList>;

export const listStores = defineCall({
  method: 'GET',
  path: '/stores',
  access: 'public',
  summary: 'Every branch that has not closed down, in JIS prefecture order and then by code; never paged',
  reply: storeList,
});

export const getStoreStatus = defineCall({
  method: 'GET',
  path: '/stores/:id/status',
  access: 'public',
  summary: 'Whether a branch is open, now or at an instant',
  params: idParams,
  query: z.object({ at: instant.optional() }),
  reply: z.object({
    open: z.boolean().nullable().describe('Null when the branch has no hours'),
    closesAt: timestamp.nullable(),
    lastOrderAt: timestamp.nullable(),
    opensAt: timestamp.nullable(),
  }),
  refusals: ['NOT_FOUND'],
});

export const favorite = z.object({ storeId: z.string(), addedAt: timestamp });
export type Favorite = z.output<typeof favorite>;

export const listFavorites = defineCall({
  method: 'GET',
  path: '/favorites',
  access: 'owner',
  summary: 'Favorite branches, oldest first; never paged',
  reply: pageOf(favorite),
});

export const addFavorite = defineCall({
  method: 'PUT',
  path: '/favorites/:id',
  access: 'owner',
  summary: 'Makes the branch with this id a favorite; harmless to repeat',
  params: idParams,
  reply: done,
  refusals: ['NOT_FOUND'],
});

export const removeFavorite = defineCall({
  method: 'DELETE',
  path: '/favorites/:id',
  access: 'owner',
  summary: 'Takes the branch with this id out of the favorites; harmless to repeat',
  params: idParams,
  reply: done,
});
