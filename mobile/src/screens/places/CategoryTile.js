import { IconTile } from '../../components/IconTile';

// No religious symbols: the app serves four traditions.
export const ICON_BY_CATEGORY = {
  temple: 'flower',
  gurdwara: 'sunny',
  monastery: 'leaf',
  cultural_centre: 'people',
};

export function CategoryTile({ category, size = 46 }) {
  return (
    <IconTile
      icon={`${ICON_BY_CATEGORY[category]}-outline`}
      tone="accent"
      shape="arch"
      size={size}
    />
  );
}
