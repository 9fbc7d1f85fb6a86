import {
  fieldsOf,
  type StoreField,
  type StoreFields,
  understandStore,
} from '@loyalty/contract/office/store-input';
import { addStore, editStore, type OfficeStore } from '@loyalty/contract/office/stores';
import { explainHoursProblem } from '@loyalty/rules/hours/problems';
import { readHours } from '@loyalty/rules/hours/read';
import { prefectureOfAddress, PREFECTURES } from '@loyalty/rules/prefectures';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLanguage } from '@/lib/i18n';
import { useCallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { useStoresText } from '@/locales/stores';
import { TextField } from '@/ui/TextField';
import { NumberField, SelectField } from '../components/fields';
import { FormDialog } from '../components/FormDialog';
import { HoursLines } from './HoursLines';

interface Props {
  /** Left out to add a branch. */
  store?: OfficeStore;
  onClose: () => void;
  onSaved: (store: OfficeStore) => void;
}

// The prefecture is left to follow the address where it can, so that a move needs one edit.
const defaultsOf = (store: OfficeStore): StoreFields => ({
  ...fieldsOf(store),
  prefecture: prefectureOfAddress(store.address) ? null : store.prefecture,
});

/** Follows the typing, so that a misreading is seen before it is saved. */
function Understood({ hours, closed }: Partial<StoreFields>): ReactNode {
  const t = useStoresText();
  const language = useLanguage();
  const reading = readHours({ hours: hours ?? '', closed: closed ?? '' });
  return (
    <div className="mb-3 min-h-20 rounded-button bg-tile px-4 py-3">
      <p className="mb-1 text-xs font-semibold text-label">{t('understood')}</p>
      {reading.ok ? (
        <HoursLines {...reading} />
      ) : (
        <p className="text-sm text-label">{explainHoursProblem(reading.problem, language)}</p>
      )}
    </div>
  );
}

export function StoreDialog({ store, onClose, onSaved }: Props): ReactNode {
  const t = useStoresText();
  const common = useCommonText();
  const language = useLanguage();
  // The two calls have one body, and a path with no `:id` ignores it.
  const form = useCallForm((store ? editStore : addStore) as typeof editStore, {
    params: { id: store?.id ?? '' },
    defaults: store ? defaultsOf(store) : { prefecture: null },
    done: common('saved'),
    onDone: onSaved,
    refusalFields: { CODE_TAKEN: 'code' },
  });
  const values = useWatch({ control: form.control }) as Partial<StoreFields>;
  const { problems } = understandStore(values);
  const field = (
    name: StoreField,
  ): { form: typeof form; name: StoreField; label: string; invalid?: string } => ({
    form,
    name,
    label: t(name),
    invalid: problems.find((problem) => problem.field === name)?.[language],
  });
  const prefectures = PREFECTURES.map(({ name, english }) => ({
    value: name,
    label: language === 'ja' ? name : english,
  }));

  return (
    <FormDialog wide title={t(store ? 'edit' : 'add')} form={form} onClose={onClose}>
      <div className="grid grid-cols-fit-wide gap-x-4 gap-y-1">
        <TextField {...field('code')} invalid={t('codeRule')} />
        <TextField {...field('phone')} optional type="tel" invalid={t('phoneRule')} />
        <TextField {...field('name')} />
        <TextField {...field('kana')} optional />
        <TextField {...field('address')} />
        <SelectField
          {...field('prefecture')}
          options={[{ value: null, label: t('fromAddress') }, ...prefectures]}
        />
        <NumberField {...field('lat')} keypad="decimal" hint={t('forExample', { example: 35.6909 })} />
        <NumberField {...field('lng')} keypad="decimal" hint={t('forExample', { example: 139.7003 })} />
      </div>
      <TextField
        {...field('hours')}
        optional
        rows={3}
        hint={t('forExample', { example: t('hoursExample') })}
      />
      <TextField {...field('closed')} optional hint={t('forExample', { example: t('closedExample') })} />
      <Understood {...values} />
      <TextField {...field('notice')} optional rows={2} />
      <div className="grid grid-cols-fit-wide gap-x-4 gap-y-1">
        <TextField {...field('reservationUrl')} optional type="url" hint={t('urlHint')} />
        <NumberField {...field('bookingSeats')} optional hint={t('seatsHint')} />
      </div>
    </FormDialog>
  );
}
