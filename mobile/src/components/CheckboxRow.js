import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function CheckboxRow({ label, isChecked, onChange, error, ...rowProps }) {
  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={Boolean(isChecked)}
        title={label}
        onPress={() => onChange(!isChecked)}
        hasChevron={false}
        left={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked ? 'secondary' : 'outline'}
          />
        }
        {...rowProps}
      />
      <FieldError message={error} />
    </View>
  );
}
