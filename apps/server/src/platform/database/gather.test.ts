import pg from 'pg';
import { expect, test } from 'vitest';
import { gather } from './gather';

function recording(fail = (_owners) => null) {
  const batches = [];
  const submit = gather(async (requests) => {
    const owners = requests.map(({ ownerId }) => ownerId);
    batches.push(owners.join(''));
    const error = fail(owners);
    if (error) throw error;
    return requests;
  });
  const submitAll = async (owners) =>
    (await Promise.allSettled([...owners].map((ownerId) => submit({ ownerId })))).map(({ status }) => status);
  return { batches, submitAll };
}

test('requests that arrive together share a batch, in id order and each owner once', async () => {
  const { batches, submitAll } = recording();
  await submitAll('cabac');
  expect(batches).toEqual(['abc', 'ac']);
});

test('a batch that was rolled back is run again one by one', async () => {
  const deadlock = Object.assign(new pg.DatabaseError('deadlock', 0, 'error'), { code: '40P01' });
  const { batches, submitAll } = recording((owners) => owners.includes('b') && deadlock);
  expect(await submitAll('abc')).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(batches).toEqual(['abc', 'a', 'b', 'c']);
});

test('a batch that may have been committed is never run again', async () => {
  const { batches, submitAll } = recording(() => new Error('Connection terminated unexpectedly'));
  expect(await submitAll('ab')).toEqual(['rejected', 'rejected']);
  expect(batches).toEqual(['ab']);
});
