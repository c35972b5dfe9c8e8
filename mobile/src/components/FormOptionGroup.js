import { useFormField } from '../hooks/useFormField';
import { OptionGroup } from './OptionGroup';

export function FormOptionGroup({ control, name, ...groupProps }) {
  const { value, onChange, error } = useFormField({ control, name });
  return <OptionGroup value={value} onChange={onChange} error={error} {...groupProps} />;
}
