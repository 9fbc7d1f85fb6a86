import { prefectureNamed } from './prefectures';

interface Searchable {
  name: string;
  kana: string | null;
  prefecture: string;
  address: string;
}

const KATAKANA_TO_HIRAGANA = 0x60;
const IGNORED = /[ \t\-‐-―−ー・'’,.、。\u0300-\u036f]/g;
// Tokyo's full name ends in Kyoto's, in all three scripts. A mark before its suffix keeps them apart.
const TOKYO_BEFORE_SUFFIX = /東京(?=都)|とうきょう(?=と)|tokyo(?=to)/g;

const toHiragana = (katakana: string): string =>
  String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA);

// Decomposing drops the macrons of Tōkyō, and lets し find じ while its dots are still to be typed.
const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[ァ-ヶ]/g, toHiragana)
    .replace(/ゖ/g, 'け')
    .replace(TOKYO_BEFORE_SUFFIX, '$&|');

const foldedTexts = new WeakMap<Searchable, string>();

function foldedText(store: Searchable): string {
  let text = foldedTexts.get(store);
  if (text === undefined) {
    const { name, kana, prefecture, address } = store;
    const region = prefectureNamed(prefecture);
    const fullAddress = address.startsWith(prefecture) ? address : prefecture + address;
    text = fold([name, kana, fullAddress, region?.kana, region?.english].join('\n'));
    foldedTexts.set(store, text);
  }
  return text;
}

/** Kana to Hepburn letters. It is handed in, so that only a screen which searches loads the tables. */
export type Romanize = (kana: string) => string;

const readings = new WeakMap<Searchable, string>();

/** The name letter for letter (sanchoume), without long vowels (sanchome), and as on signs (shimbashi). */
function readingsOf(store: Searchable, romanize: Romanize): string {
  let text = readings.get(store);
  if (text === undefined) {
    const spelled = fold(romanize((store.kana ?? store.name).normalize('NFKC')));
    const short = spelled.replace(/([aeou])\1|(o)u/g, '$1$2');
    text = fold([spelled, short, short.replace(/n(?=[bmp])/g, 'm')].join('\n'));
    readings.set(store, text);
  }
  return text;
}

/** Does ahead of time the work that would otherwise fall on the first keystroke. */
export function prepareSearch(stores: Searchable[], romanize?: Romanize): void {
  for (const store of stores) {
    foldedText(store);
    if (romanize) readingsOf(store, romanize);
  }
}

/**
 * The branches, in their order, whose name, kana or area holds every typed word. Width, case,
 * spaces, hyphens, and hiragana or katakana make no difference. With `romanize`, a name's romaji finds it too.
 */
export function searchStores<Store extends Searchable>(
  stores: Store[],
  typed: string,
  romanize?: Romanize,
): Store[] {
  const words = [...new Set(typed.split(/\s+/).map(fold))].filter(Boolean);
  if (words.length === 0) return stores;
  const holds = (store: Store, word: string): boolean =>
    foldedText(store).includes(word) ||
    (romanize !== undefined && /^[a-z]/.test(word) && readingsOf(store, romanize).includes(word));
  return stores.filter((store) => words.every((word) => holds(store, word)));
}
