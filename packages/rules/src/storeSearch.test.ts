import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRomaji } from 'wanakana';
import { PREFECTURES } from './prefectures';
import { searchStores } from './storeSearch';

const SEEDED = { seed: 3, numRuns: 300 };

const STORES = [
  ['新宿三丁目店', 'シンジュクサンチョウメテン', '東京都', '東京都新宿区新宿3-99-1'],
  ['市ヶ谷店', null, '東京都', '〒102-0074 東京都千代田区九段南9'],
  ['都庁前店', 'トチョウマエテン', '東京都', '9-9 Nishi, Tōkyō-to'],
  ['木屋町店', 'きやまちてん', '京都府', '京都府京都市中京区木屋町通99'],
  ['野毛ＢＡＲ店', 'ﾉｹﾞﾊﾞｰﾃﾝ', '神奈川県', '横浜市中区野毛町1-99'],
  ['栄店', 'サカエテン', '愛知県', '愛知県名古屋市中区栄3'],
].map(([name, kana, prefecture, address]) => ({ name, kana, prefecture, address }));

const TOKYO = ['新宿三丁目店', '市ヶ谷店', '都庁前店'];
const namesFound = (typed) => searchStores(STORES, typed, toRomaji).map(({ name }) => name);

test.each([
  [['京都', 'きょうと', 'キョウト', 'Kyoto', 'ＫＹＯＴＯ', 'Kyōto', '京都府'], ['木屋町店']],
  [['東京', '東京都', '東京 都', 'とうきょう', 'とうきょうと', 'tokyo'], TOKYO],
  [['しんじゅく', 'ｼﾝｼﾞｭｸ', 'しんし', ' 新宿　三丁目 ', '東京都新宿区', '三丁目 tokyo'], ['新宿三丁目店']],
  [['３－９９－１', '3ー99ー1', '3‐99‐1'], ['新宿三丁目店']],
  [['市ケ谷', '市ヶ谷'], ['市ヶ谷店']],
  [['都庁'], ['都庁前店']],
  [['野毛bar', 'のげ', '神奈川県横浜市', 'kanagawa'], ['野毛ＢＡＲ店']],
  [['shinjuku', 'Shinjuku-sanchōme', 'sanchoume', 'shinj', 'ｓｈｉｎｊｕｋｕ tokyo'], ['新宿三丁目店']],
  [['tochomae', 'tochou mae'], ['都庁前店']],
  [['noge', 'nogeba'], ['野毛ＢＡＲ店']],
  [['さが', 'null', 'undefined', '.*店(', '新宿 京都', 'テン東京'], []],
])('%j finds %j', (spellings, names) => {
  for (const typed of spellings) expect(namesFound(typed), typed).toEqual(names);
});

test.each([
  ['シンバシテン', ['shinbashi', 'shimbashi', 'shim']],
  ['シンオオサカテン', ['Shin-Osaka', "shin'osaka", 'shinoosaka', 'osaka']],
  ['ハッチョウボリテン', ['hatchobori']],
  ['フチュウホンマチテン', ['fuchuhommachi', 'fuchu honmachi']],
  ['モトウエノテン', ['ueno']],
])('%s is found as %j', (kana, spellings) => {
  const store = { name: '店', kana, prefecture: '', address: '' };
  for (const typed of spellings) expect(searchStores([store], typed, toRomaji), typed).toEqual([store]);
});

test('nothing typed finds everything', () => {
  for (const typed of ['', ' ', '　']) expect(searchStores(STORES, typed)).toEqual(STORES);
});

test('each prefecture is found by its own names, and brings no other with it', () => {
  const stores = PREFECTURES.map(({ name }) => ({ name: '店', kana: null, prefecture: name, address: name }));
  for (const { name, kana, english } of PREFECTURES) {
    for (const typed of [name, name.replace(/[都府県]$/, ''), kana, english]) {
      expect(
        searchStores(stores, typed).map(({ prefecture }) => prefecture),
        typed,
      ).toEqual([name]);
    }
  }
});

// Each entry is one letter in every way that people type it.
const LETTERS = [
  ['し', 'シ', 'ｼ'],
  ['が', 'ガ', 'ｶﾞ', 'か\u3099'],
  ['ぱ', 'パ', 'ﾊﾟ'],
  ['っ', 'ッ', 'ｯ'],
  ['o', 'O', 'ｏ', 'Ō'],
  ['7', '７'],
  ['串'],
];
const letter = fc
  .constantFrom(...LETTERS)
  .chain((ways) => fc.record({ stored: fc.constantFrom(...ways), typed: fc.constantFrom(...ways) }));
const gap = fc.constantFrom('', '', ' ', '　');

test('any part of a name finds it, however either side is spelled or spaced', () => {
  const letters = fc.array(fc.tuple(letter, gap, gap), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(letters, fc.nat(), fc.nat(), (word, from, length) => {
      const name = word.map(([{ stored }, space]) => stored + space).join('');
      const typed = word
        .slice(from % word.length)
        .slice(0, 1 + (length % word.length))
        .map(([{ typed }, , space]) => typed + space)
        .join('');
      const store = { name, kana: null, prefecture: '', address: '' };
      const other = { ...store, name: '別' };
      expect(searchStores([other, store], typed)).toEqual([store]);
    }),
    SEEDED,
  );
});

test('another word only narrows the result, whatever is typed, and the order stays', () => {
  const word = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('区', '店', '東京', 'て', '9', 'o'));
  fc.assert(
    fc.property(word, word, (first, second) => {
      const both = namesFound(first).filter((name) => namesFound(second).includes(name));
      expect(namesFound(`${first} ${second}`)).toEqual(both);
    }),
    SEEDED,
  );
});
