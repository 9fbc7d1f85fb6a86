interface Prefecture {
  /** JIS X 0401, 1 to 47: the order of regions, north to south. */
  code: number;
  /** In Japanese, with its 都, 道, 府 or 県. This is what a store's `prefecture` holds. */
  name: string;
  kana: string;
  english: string;
}

const NAMES = [
  ['北海道', 'ほっかいどう', 'Hokkaido'],
  ['青森県', 'あおもりけん', 'Aomori'],
  ['岩手県', 'いわてけん', 'Iwate'],
  ['宮城県', 'みやぎけん', 'Miyagi'],
  ['秋田県', 'あきたけん', 'Akita'],
  ['山形県', 'やまがたけん', 'Yamagata'],
  ['福島県', 'ふくしまけん', 'Fukushima'],
  ['茨城県', 'いばらきけん', 'Ibaraki'],
  ['栃木県', 'とちぎけん', 'Tochigi'],
  ['群馬県', 'ぐんまけん', 'Gunma'],
  ['埼玉県', 'さいたまけん', 'Saitama'],
  ['千葉県', 'ちばけん', 'Chiba'],
  ['東京都', 'とうきょうと', 'Tokyo'],
  ['神奈川県', 'かながわけん', 'Kanagawa'],
  ['新潟県', 'にいがたけん', 'Niigata'],
  ['富山県', 'とやまけん', 'Toyama'],
  ['石川県', 'いしかわけん', 'Ishikawa'],
  ['福井県', 'ふくいけん', 'Fukui'],
  ['山梨県', 'やまなしけん', 'Yamanashi'],
  ['長野県', 'ながのけん', 'Nagano'],
  ['岐阜県', 'ぎふけん', 'Gifu'],
  ['静岡県', 'しずおかけん', 'Shizuoka'],
  ['愛知県', 'あいちけん', 'Aichi'],
  ['三重県', 'みえけん', 'Mie'],
  ['滋賀県', 'しがけん', 'Shiga'],
  ['京都府', 'きょうとふ', 'Kyoto'],
  ['大阪府', 'おおさかふ', 'Osaka'],
  ['兵庫県', 'ひょうごけん', 'Hyogo'],
  ['奈良県', 'ならけん', 'Nara'],
  ['和歌山県', 'わかやまけん', 'Wakayama'],
  ['鳥取県', 'とっとりけん', 'Tottori'],
  ['島根県', 'しまねけん', 'Shimane'],
  ['岡山県', 'おかやまけん', 'Okayama'],
  ['広島県', 'ひろしまけん', 'Hiroshima'],
  ['山口県', 'やまぐちけん', 'Yamaguchi'],
  ['徳島県', 'とくしまけん', 'Tokushima'],
  ['香川県', 'かがわけん', 'Kagawa'],
  ['愛媛県', 'えひめけん', 'Ehime'],
  ['高知県', 'こうちけん', 'Kochi'],
  ['福岡県', 'ふくおかけん', 'Fukuoka'],
  ['佐賀県', 'さがけん', 'Saga'],
  ['長崎県', 'ながさきけん', 'Nagasaki'],
  ['熊本県', 'くまもとけん', 'Kumamoto'],
  ['大分県', 'おおいたけん', 'Oita'],
  ['宮崎県', 'みやざきけん', 'Miyazaki'],
  ['鹿児島県', 'かごしまけん', 'Kagoshima'],
  ['沖縄県', 'おきなわけん', 'Okinawa'],
] as const;

export const PREFECTURES: readonly Prefecture[] = NAMES.map(([name, kana, english], index) => ({
  code: index + 1,
  name,
  kana,
  english,
}));

const BY_SPELLING = new Map(
  PREFECTURES.flatMap((prefecture) => {
    const { code, name, english } = prefecture;
    const spellings = [name, name.replace(/[都府県]$/, ''), english.toLowerCase(), String(code)];
    return spellings.map((spelling) => [spelling, prefecture] as const);
  }),
);

/** Takes 東京都, 東京, Tokyo, Tōkyō-to or the JIS code 13. */
export function prefectureNamed(typed: string): Prefecture | undefined {
  return (
    BY_SPELLING.get(typed) ??
    BY_SPELLING.get(
      typed
        .normalize('NFKD')
        .toLowerCase()
        .trim()
        .replace(/[\u0300-\u036f]|^0|[\s-](?:prefecture|ken|fu|to)$/g, ''),
    )
  );
}

// By custom, an address in a designated city leaves its prefecture out. The numbers are JIS codes.
// prettier-ignore
const DESIGNATED_CITIES = Object.entries({
  札幌市: 1, 仙台市: 4, さいたま市: 11, 千葉市: 12, 横浜市: 14, 川崎市: 14, 相模原市: 14, 新潟市: 15, 静岡市: 22, 浜松市: 22,
  名古屋市: 23, 京都市: 26, 大阪市: 27, 堺市: 27, 神戸市: 28, 岡山市: 33, 広島市: 34, 北九州市: 40, 福岡市: 40, 熊本市: 43,
});

/** A Japanese address starts with its prefecture, after any postal code; an English one ends with it. */
export function prefectureOfAddress(address: string): Prefecture | undefined {
  const plain = address.normalize('NFKC').replace(/〒?\s*\d{3}[-‐−ー]?\d{4}|日本国?[、,]?(?=\s|〒)/g, '');
  const start = plain.trimStart();
  const lastPart =
    plain
      .replace(/[\s,]*(?:japan)?\s*$/i, '')
      .split(',')
      .at(-1) ?? '';
  const cityCode = DESIGNATED_CITIES.find(([city]) => start.startsWith(city))?.[1];
  return (
    PREFECTURES.find(({ name, code }) => code === cityCode || start.startsWith(name)) ??
    (/[a-z]/i.test(lastPart) ? prefectureNamed(lastPart) : undefined)
  );
}
