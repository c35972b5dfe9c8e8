import { useFormField } from '../hooks/useFormField';
import { CheckboxRow } from './CheckboxRow';

export function FormCheckboxRow({ control, name, ...rowProps }) {
  const { value, onChange, error } = useFormField({ control, name });
  return <CheckboxRow isChecked={value} onChange={onChange} error={error} {...rowProps} />;
}
