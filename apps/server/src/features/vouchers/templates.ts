import type { Template, TemplateInput } from '@loyalty/contract/office/draw';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found } from '../../platform/refusal';

/** Prize templates by falling value, and then the two gifts. */
export const allTemplates = (db: Db): Promise<Template[]> =>
  db
    .selectFrom('voucherTemplates')
    .selectAll()
    .orderBy('gift', 'desc')
    .orderBy('faceValueYen', 'desc')
    .orderBy('id')
    .execute();

/** Without an `id`, it adds one. */
export const saveTemplate = (
  context: Context,
  author: Author,
  terms: TemplateInput,
  id?: string,
): Promise<Template> =>
  makeChange(context, author, async (tx, record) => {
    const saved = id
      ? tx.updateTable('voucherTemplates').set(terms).where('id', '=', id).returningAll()
      : tx.insertInto('voucherTemplates').values(terms).returningAll();
    record({ action: id ? 'template.edit' : 'template.add', details: terms });
    return found(await saved.executeTakeFirst());
  });
