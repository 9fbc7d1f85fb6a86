import { listOfficeStores } from '@loyalty/contract/office/stores';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCall } from '@/api/hooks';
import { ErrorNotice } from '@/ui/Notice';
import type { BoundProps } from '@/ui/TextField';
import { SelectField } from '../components/fields';

/** Chooses a branch that is in business, or null, which `whole` names. */
export function BranchField<V extends FieldValues>({
  whole,
  ...field
}: BoundProps<V> & { whole: string }): ReactNode {
  const stores = useCall(listOfficeStores, {});
  const branches = (stores.data?.items ?? [])
    .filter(({ closedDown }) => !closedDown)
    .map(({ id, code, name }) => ({ value: id, label: `${code} ${name}` }));
  return (
    <>
      <SelectField {...field} options={[{ value: null, label: whole }, ...branches]} />
      <ErrorNotice error={stores.error} />
    </>
  );
}
