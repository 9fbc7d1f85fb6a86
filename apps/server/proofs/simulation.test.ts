import { addQuest } from '@loyalty/contract/office/quests';
import { addTillKey } from '@loyalty/contract/office/tills';
import { expect, test } from 'vitest';
import { audit } from '../src/operations/audit';
import { storeWithPin } from '../test/redemptions';
import { SEED, seededDice } from '../test/seeded';
import { useServer } from '../test/use-server';
import { DAY, grantGifts, HOUR, newPerson, SEATS } from './model';
import { checkWallet, openApp, visit, type World } from './simulated-diner';

const { people, days, visitShare, auditEvery } =
  process.env.SIMULATION === 'long'
    ? { people: 300, days: 400, visitShare: 25, auditEvery: 5 }
    : { people: 16, days: 70, visitShare: 70, auditEvery: 1 };
// The short run, too, passes a new year and two month ends.
const START = Date.parse('2027-12-10T00:00+09:00');

const server = await useServer({ now: START });

async function newQuest({ dice }: World, now: number) {
  const body = {
    title: '見本',
    conditionType: dice.pick(['spinDays', 'draws']),
    target: 1 + dice.below(2),
    rewardPoints: 1 + dice.below(20),
    startsAt: new Date(now),
    endsAt: new Date(now + 8 * DAY),
  };
  return server.ok(addQuest, { token: await server.officeToken(), body });
}

test(
  `${people} diners hold what they should through ${days} days (SEED=${SEED})`,
  { timeout: 2 * HOUR },
  async () => {
    console.log(`SEED=${SEED}`);
    const dice = seededDice();
    const store = await storeWithPin(server, { hours: '17:00-23:00', bookingSeats: SEATS });
    const till = await server.ok(addTillKey, { token: await server.officeToken(), body: { name: 'レジ' } });
    const world: World = {
      server,
      dice,
      store,
      tillKey: till.key,
      quests: [],
      bookings: [],
      serial: 1,
      outcomes: {},
    };
    const everyone = Array.from({ length: people }, (_, index) =>
      newPerson(index, dice.pick([12, 1, 2, 1 + dice.below(12)])),
    );

    for (let day = 0; day < days; day++) {
      const midnight = START + day * DAY;
      server.setTime(midnight);
      world.bookings = world.bookings.filter(({ startsAt }) => startsAt > midnight);
      if (day % 10 === 0) world.quests.push(await newQuest(world, midnight));
      for (const [index, person] of everyone.entries()) {
        // The first comes on the stroke of midnight, and the last in the day's final millisecond.
        server.setTime(midnight + Math.floor((index * (DAY - 1)) / (people - 1)));
        if (dice.percent(visitShare)) await visit(world, person);
      }
      // On the other nights the server is down.
      if (dice.percent(70)) {
        await server.runJobs();
        for (const person of everyone) grantGifts(person, server.now());
      }
      if ((day + 1) % auditEvery === 0) expect(await audit(server.context.db, server.now())).toEqual([]);
    }

    for (const person of everyone) {
      await openApp(world, person);
      await checkWallet(world, person);
    }
    const [books] = await server.sql('select count(*) from redemptions');
    expect(books.count).toBe(world.outcomes['/vouchers/:id/redeem ok']);
    expect(Object.keys(world.outcomes).filter((outcome) => outcome.endsWith(' ok'))).toHaveLength(6);
    expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
    if (process.env.SIMULATION) console.log(world.outcomes);
  },
);
