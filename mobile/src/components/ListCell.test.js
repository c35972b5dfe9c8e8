import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { ListCell } from './ListCell';

function NameList({ names }) {
  return (
    <FlashList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

test('ignores a layout event that arrives after its row was removed', () => {
  render(<NameList names={['Asha', 'Rohan']} />);
  const lastCell = screen.UNSAFE_getAllByType(ListCell).at(-1);
  const { onLayout } = lastCell.findByType(View).props;

  screen.rerender(<NameList names={['Asha']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
