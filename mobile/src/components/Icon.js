import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { useTheme } from '../styles/ThemeProvider';

/** A decorative Ionicons glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
