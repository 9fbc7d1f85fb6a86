import { colors } from '@loyalty/theme/tokens';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Field } from '@/components/molecules/Field/Field';
import { Button } from '@/components/ui/Button/Button';
import type { StringKey } from '@/lib/i18n/i18n';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { REFUSED, type CheckedForm } from './useCheckedForm';

interface Bound<Values extends FieldValues> {
  form: CheckedForm<Values>;
  name: Path<Values>;
  /** What the keyboard's return key does. */
  onSubmitEditing?: () => void;
}

type Props<Values extends FieldValues> = Bound<Values> &
  Omit<ComponentProps<typeof Field>, 'error'> & {
    /** Shown when the schema refuses the value. */
    invalid: StringKey;
    toValue?: (typed: string) => unknown;
  };

export function BoundField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { form, name, invalid, toValue, ...input } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const { error } = fieldState;
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(typed) => onChange(toValue ? toValue(typed) : typed)}
      onBlur={onBlur}
      error={error && t(error.type === REFUSED ? (error.message as StringKey) : invalid)}
      {...input}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <BoundField
      label={t('account.email')}
      invalid="account.emailInvalid"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: Bound<Values> & { label: string; isNew?: boolean },
): ReactNode {
  const { isNew, ...field } = props;
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <BoundField
      hint={isNew ? t('account.passwordHint') : undefined}
      invalid={isNew ? 'account.passwordInvalid' : 'account.passwordMissing'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          color={colors.quiet}
          label={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <BoundField
      label={t('account.code')}
      invalid="account.codeInvalid"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function SubmitButton(props: { label: string; busy: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button large {...props} disabled={!isOnline} label={isOnline ? props.label : t('account.connect')} />
  );
}
