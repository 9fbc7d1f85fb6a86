import { MAX_SPAN_DAYS, type OfficeStore, setSpecialSpan } from '@loyalty/contract/office/stores';
import { explainHoursProblem } from '@loyalty/rules/hours/problems';
import { readDayHours } from '@loyalty/rules/hours/read';
import { writeDayHours } from '@loyalty/rules/hours/write';
import { type ReactNode, useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useLanguage } from '@/lib/i18n';
import { useCallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { useStoresText } from '@/locales/stores';
import { TextField } from '@/ui/TextField';
import { FormDialog } from '../components/FormDialog';
import { StorePicker } from './StorePicker';

/** With one branch there is nothing to pick. */
export function SpecialDialog({
  stores,
  onClose,
}: {
  stores: OfficeStore[];
  onClose: () => void;
}): ReactNode {
  const t = useStoresText();
  const language = useLanguage();
  const form = useCallForm(setSpecialSpan, {
    defaults: {
      storeIds: stores.length === 1 ? stores.map(({ id }) => id) : [],
      from: '',
      to: '',
      hours: '',
    },
    done: useCommonText()('saved'),
    onDone: onClose,
  });
  const picker = useController({ control: form.control, name: 'storeIds' });
  const reading = readDayHours(useWatch({ control: form.control, name: 'hours' }));

  // Most special dates are single days, so the last date follows the first until it is set by itself.
  const from = useWatch({ control: form.control, name: 'from' });
  const { getFieldState, setValue } = form;
  useEffect(() => {
    if (!getFieldState('to').isTouched) setValue('to', from);
  }, [from, getFieldState, setValue]);

  return (
    <FormDialog wide={stores.length > 1} title={t('setSpecial')} form={form} onClose={onClose}>
      <div className="grid grid-cols-fit-wide gap-x-4">
        <TextField form={form} name="from" type="date" label={t('from')} />
        <TextField
          form={form}
          name="to"
          type="date"
          label={t('to')}
          invalid={t('spanRule', { days: MAX_SPAN_DAYS })}
        />
      </div>
      <TextField
        form={form}
        name="hours"
        label={t('hours')}
        hint={reading.ok ? `${t('understood')}: ${writeDayHours(reading.value, language)}` : t('specialHint')}
        invalid={reading.ok ? undefined : explainHoursProblem(reading.problem, language)}
      />
      {stores.length > 1 && (
        <StorePicker
          stores={stores}
          value={picker.field.value}
          onChange={picker.field.onChange}
          hasError={picker.fieldState.invalid}
        />
      )}
    </FormDialog>
  );
}
