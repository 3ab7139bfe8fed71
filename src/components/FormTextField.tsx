import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  maxCharacters: number;
}

/** A `TextField` for a form value whose schema reports a `TextErrorCode`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { label, maxCharacters } = fieldProps;

  function describeTextError(errorCode: string | undefined): string {
    if (errorCode === 'required') return t('common.field.required', { label });
    if (errorCode === 'tooLong') return t('common.field.tooLong', { label, count: maxCharacters });
    return t('common.errors.tooLarge');
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && describeTextError(fieldState.error.message)}
      {...fieldProps}
    />
  );
}
