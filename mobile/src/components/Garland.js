import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../styles/ThemeProvider';

// One swag in SVG units: flowers on a parabola, with a pendant and a mango leaf at x = 0.
const SWAG_WIDTH = 98;
const SWAG_HEIGHT = 68;
const FLOWER_COUNT = 10;
const LEAF_PATH = 'M0 35C9 42 8 56 0 67C-8 56 -9 42 0 35Z';
const FLOWERS = Array.from({ length: FLOWER_COUNT }, (_, index) => {
  const fraction = index / FLOWER_COUNT;
  return { x: fraction * SWAG_WIDTH, y: 7 + 100 * fraction * (1 - fraction) };
});

function Swag({ offsetX }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${offsetX} 0)`}>
      {FLOWERS.map(({ x, y }, index) => (
        <Fragment key={x}>
          <Circle cx={x} cy={y} r={6.6} fill={index % 2 ? colors.marigold : colors.marigoldDeep} />
          <Circle cx={x} cy={y} r={2.6} fill={colors.marigoldCenter} />
        </Fragment>
      ))}
      <Circle cy={19} r={5.5} fill={colors.jasmine} />
      <Circle cy={30} r={5.8} fill={colors.marigold} />
      <Path d={LEAF_PATH} fill={colors.leaf} />
    </G>
  );
}

/** The marigold garland. It fills its parent's width, with a pendant at the centre. */
export function Garland({ swagWidth = SWAG_WIDTH, style }) {
  const { width: windowWidth } = useWindowDimensions();
  const swagCount = 2 * Math.ceil(windowWidth / swagWidth / 2);
  const height = (SWAG_HEIGHT * swagWidth) / SWAG_WIDTH;
  const width = swagCount * swagWidth;

  return (
    <View aria-hidden style={[styles.clip, { height }, style]}>
      <View style={{ width }}>
        <Svg width={width} height={height} viewBox={`0 0 ${swagCount * SWAG_WIDTH} ${SWAG_HEIGHT}`}>
          {Array.from({ length: swagCount + 1 }, (_, index) => (
            <Swag key={index} offsetX={index * SWAG_WIDTH} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { width: '100%', alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
