import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';

/** A row that opens the route `routeName`. */
export function LinkRow({ routeName, params, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName, params)} {...rowProps} />;
}
