import type { ReservationState } from '@loyalty/contract/reservations';
import type { Channel } from '@loyalty/rules/reservations/limits';
import type { GeneratedAlways } from 'kysely';

export interface ReservationTables {
  reservations: {
    id: string;
    serial: GeneratedAlways<number>;
    number: GeneratedAlways<string>;
    storeId: string;
    date: string;
    startsAt: string;
    party: number;
    state: ReservationState;
    channel: Channel;
    name: string | null;
    phone: string | null;
    request: string | null;
    replayHash: string | null;
    addressHash: string | null;
    createdAt: string;
  };
  bookingStops: { storeId: string; date: string };
}
