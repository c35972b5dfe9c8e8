import { useFormField } from '../hooks/useFormField';
import { TextField } from './TextField';

export function FormTextField({ control, name, maxLength, ...textFieldProps }) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name, maxLength });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      maxLength={maxLength}
      {...textFieldProps}
    />
  );
}
