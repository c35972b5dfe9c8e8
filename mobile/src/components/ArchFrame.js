import { StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';

// `gap` is the space between the outline and the content.
const OUTLINES = {
  accent: { borderWidth: 2.5, gap: 4 },
  white: { borderWidth: 4, gap: 0 },
};

function getArchRadii(topRadius, bottomRadius) {
  return {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}

/** Clips `children` to the doorway arch. `width` and `height` include the outline. */
export function ArchFrame({ width, height = width * 1.25, outline, tone, children, style }) {
  const { colors, tones } = useTheme();
  const { borderWidth = 0, gap = 0 } = OUTLINES[outline] ?? {};
  const inset = borderWidth + gap;
  const bottomRadius = Math.min(16, width * 0.18);
  const outerStyle = { width, height, borderWidth, padding: gap, borderColor: colors[outline] };

  return (
    <View style={[outerStyle, getArchRadii(width / 2, bottomRadius + inset), style]}>
      <View
        style={[
          styles.content,
          getArchRadii(width / 2 - inset, bottomRadius),
          tone && { backgroundColor: colors[tones[tone].background] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
