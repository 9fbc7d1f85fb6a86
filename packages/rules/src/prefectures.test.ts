import { expect, it } from 'vitest';
import { prefectureNamed, prefectureOfAddress, PREFECTURES } from './prefectures';

it('numbers the prefectures as JIS does', () => {
  expect(
    [0, 12, 25, 46].map((index) => PREFECTURES[index]).map(({ code, name }) => `${code}${name}`),
  ).toEqual(['1北海道', '13東京都', '26京都府', '47沖縄県']);
});

it.each([
  ['京都', '京都府'],
  ['東京', '東京都'],
  ['Tōkyō-to', '東京都'],
  ['KYOTO', '京都府'],
  ['０１', '北海道'],
  ['Gifu', '岐阜県'],
  ['関西', undefined],
])('knows %s as %s', (typed, name) => {
  expect(prefectureNamed(typed)?.name).toBe(name);
});

it.each([
  ['東京都府中市見本1-1', '東京都'],
  ['〒604-0000 京都府京都市中京区見本町7', '京都府'],
  ['日本、〒１６０－００００ 東京都新宿区', '東京都'],
  ['1-2-3 Mihon, Kita-ku, Osaka 530-0000, Japan', '大阪府'],
  ['横浜市西区見本1', '神奈川県'],
  ['新宿区見本1-2-3', undefined],
])('finds the prefecture of %s', (address, name) => {
  expect(prefectureOfAddress(address)?.name).toBe(name);
});
