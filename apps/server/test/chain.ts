import { importStores } from '@loyalty/contract/office/stores';
import { PREFECTURES } from '@loyalty/rules/prefectures';
import type { TestServer } from './server';

const PLACES = [
  '駅前 エキマエ',
  '本町 ホンマチ',
  '中央通り チュウオウドオリ',
  '港南 コウナン',
  '桜木町 サクラギチョウ',
];

const HOURS = [
  (minute: string) => `17:${minute}～翌2:00（L.O.1:30）`,
  (minute: string) => `【日～木・祝】18時${minute}分～26時 【金・土・祝前】17時～29時`,
  (minute: string) => `ランチ11:${minute}-14:00／ディナー17:00-23:00`,
];

/** Imports a chain of invented branches, spread over every prefecture. */
export async function addChain(server: TestServer, count: number) {
  const rows = Array.from({ length: count }, (_, index) => {
    const [place, kana] = PLACES[index % PLACES.length]?.split(' ') ?? [];
    return [
      `C${index}`,
      `${place}${index}号店`,
      `${kana}${index}ゴウテン`,
      `${PREFECTURES[index % PREFECTURES.length]?.name}見本市${place}${index}-2-3 見本ビル2F`,
      34 + ((index * 7919) % 3000) / 1000,
      135 + ((index * 104_729) % 5000) / 1000,
      '03-0000-0001',
      HOURS[index % HOURS.length]?.(String(10 + (index % 50))),
      index % 5 === 0 ? '月曜日' : 'なし',
    ].join(',');
  });
  const file = Buffer.from(['code,name,kana,address,lat,lng,phone,hours,closed', ...rows].join('\n'));
  await server.ok(importStores, { token: await server.officeToken(), file, type: 'text/csv' });
}
