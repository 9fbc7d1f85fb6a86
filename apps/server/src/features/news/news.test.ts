import { getNewsItem, listNews } from '@loyalty/contract/news';
import { addNews, editNews, listOfficeNews, uploadNewsImage } from '@loyalty/contract/office/news';
import { DAY_MS, HOUR_MS, toIso } from '@loyalty/rules/jst';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { atOnce } from '../../../test/client';
import { useServer } from '../../../test/use-server';

const server = await useServer();
let token;
beforeEach(async () => {
  token = await server.officeToken();
  await server.sql('delete from news');
});

const ITEM = { category: 'menu', title: 'つくね', body: '新登場\n\n280円' };
const add = (fields = {}) => server.ok(addNews, { token, body: { ...ITEM, ...fields } });
const edit = ({ id }, body) => server.ok(editNews, { token, params: { id }, body });
const titles = async () => (await server.ok(listNews)).items.map(({ title }) => title);
const statusOf = async ({ id }) => (await server.call(getNewsItem, { params: { id } })).status;
const upload = (file) => server.call(uploadNewsImage, { token, file, type: 'image/jpeg' });
const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } });

it('shows a scheduled item from the moment that it is due', async () => {
  await add({ title: 'now' });
  const later = await add({ title: 'later', publishedAt: toIso(server.now() + HOUR_MS) });
  server.advance(HOUR_MS - 1);
  expect([await titles(), await statusOf(later)]).toEqual([['now'], 404]);
  server.advance(1);
  expect([await titles(), await statusOf(later)]).toEqual([['later', 'now'], 200]);
});

it('edits only what is sent, withdraws, and shows again', async () => {
  const item = await add({ imageUrl: 'https://example.com/a.jpg' });
  expect(await edit(item, { title: 'ねぎま' })).toEqual({ ...item, title: 'ねぎま' });
  expect(await titles()).toEqual(['ねぎま']);
  await edit(item, { withdrawn: true });
  expect([await titles(), await statusOf(item)]).toEqual([[], 404]);
  expect((await server.ok(listOfficeNews, { token })).items).toMatchObject([{ withdrawn: true }]);
  await edit(item, { withdrawn: false });
  expect(await titles()).toEqual(['ねぎま']);
});

it('pages items of one instant without a gap or a repeat, while more are added', async () => {
  const items = await atOnce(25, () => add());
  const first = await server.ok(listNews);
  server.advance(1);
  await add();
  const second = await server.ok(listNews, { query: { cursor: first.next } });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    items.map(({ id }) => id).sort(),
  );
  expect(second.next).toBeNull();
  expect((await server.call(listNews, { query: { cursor: 'nonsense' } })).status).toBe(400);
});

it('turns a photo upright, shrinks it, strips its metadata, and serves it only while published', async () => {
  const photo = await canvas(3000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Taro' } })
    .jpeg()
    .toBuffer();
  expect(photo.includes('Taro')).toBe(true);
  const { imageUrl } = (await upload(photo)).body;
  const fetchImage = () => fetch(server.origin + imageUrl);
  expect((await fetchImage()).status).toBe(404);

  const item = await add({ imageUrl });
  const served = Buffer.from(await (await fetchImage()).arrayBuffer());
  const { format, width, height, exif } = await sharp(served).metadata();
  expect([format, width, height, exif, served.includes('Taro')]).toEqual([
    'webp',
    1280,
    1920,
    undefined,
    false,
  ]);
  await edit(item, { withdrawn: true });
  expect((await fetchImage()).status).toBe(404);
});

it('refuses what is no picture, and one with too many pixels', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const file of ['', 'text', svg]) expect((await upload(file)).body.code).toBe('IMAGE_UNREADABLE');
  expect((await upload(await canvas(7200, 7200).jpeg({ optimiseCoding: false }).toBuffer())).body.code).toBe(
    'IMAGE_TOO_LARGE',
  );
  const scripted = await server.call(addNews, { token, body: { ...ITEM, imageUrl: 'javascript:alert(1)' } });
  expect(scripted.body.code).toBe('INVALID_INPUT');
});

it('deletes an unused upload after a day, and keeps a used one', async () => {
  const [used, unused] = await atOnce(
    2,
    async () => (await upload(await canvas(9, 9).png().toBuffer())).body,
  );
  await add(used);
  server.advance(DAY_MS + 1);
  await server.runJobs();
  token = await server.officeToken();
  expect((await fetch(server.origin + used.imageUrl)).status).toBe(200);
  expect((await server.call(addNews, { token, body: { ...ITEM, ...unused } })).body.code).toBe('IMAGE_GONE');
});
