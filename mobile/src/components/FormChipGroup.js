import { useFormField } from '../hooks/useFormField';
import { ChipGroup } from './ChipGroup';

export function FormChipGroup({ control, name, ...groupProps }) {
  const { value, onChange, error } = useFormField({ control, name });
  return <ChipGroup value={value} onChange={onChange} error={error} {...groupProps} />;
}
