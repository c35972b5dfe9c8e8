import { Divider as PaperDivider } from 'react-native-paper';

import { useTheme } from '../styles/ThemeProvider';

export function Divider({ style }) {
  const { colors } = useTheme();
  return <PaperDivider bold style={[{ backgroundColor: colors.border }, style]} />;
}
