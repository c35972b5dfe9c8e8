import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={Boolean(isSelected)}
      hasChevron={false}
      right={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      {...rowProps}
    />
  );
}
