import type { NewsItem } from '@loyalty/contract/news';
import type { Generated } from 'kysely';

export interface NewsTables {
  newsImages: { id: string; bytes: Buffer; uploadedAt: string };
  news: NewsItem & { imageId: string | null; withdrawn: Generated<boolean> };
}
