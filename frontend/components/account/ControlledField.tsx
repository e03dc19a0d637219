import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import {
  MAX_EMAIL_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from '../../../backend/src/rules/account';
import { getFieldError } from '../../utils/accountFields';
import { TextField, type TextFieldProps } from '../ui';

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_PERSON_NAME_LENGTH,
} as const;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_EMAIL_LENGTH,
} as const;

export const PHONE_INPUT_PROPS = {
  inputMode: 'tel',
  autoComplete: 'tel',
  maxLength: MAX_PHONE_LENGTH,
} as const;

interface ControlledFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A text field of a form whose schema is built from `utils/accountFields`. */
export function ControlledField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: ControlledFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={getFieldError(fieldState.error)}
      {...textFieldProps}
      onBlur={(event) => {
        onBlur();
        textFieldProps.onBlur?.(event);
      }}
    />
  );
}
