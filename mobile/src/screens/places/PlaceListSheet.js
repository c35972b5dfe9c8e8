import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useBackButton } from '../../hooks/useBackButton';
import { createStyles } from '../../styles/createStyles';

export const SNAP_INDEX = { collapsed: 0, half: 1, expanded: 2 };
const COLLAPSED_HEIGHT = 116;
const LEGEND_HEIGHT = 40;

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/**
 * The draggable list over the map. `legend` moves with it above its top edge, and `controls`
 * beside its handle. `ref` is the BottomSheet's.
 */
export function PlaceListSheet({ ref, halfHeight, expandedHeight, legend, controls, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const sheetTop = useSharedValue(0);
  const legendStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() - LEGEND_HEIGHT }],
  }));
  const controlsStyle = useAnimatedStyle(() => ({ transform: [{ translateY: sheetTop.get() }] }));

  useBackButton(() => ref.current.snapToIndex(SNAP_INDEX.half), { isEnabled: isExpanded });

  // Pressing the handle is the accessible alternative to dragging it.
  const renderHandle = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={t(isExpanded ? 'places.list.showMap' : 'places.list.expand')}
        onPress={() => ref.current.snapToIndex(isExpanded ? SNAP_INDEX.half : SNAP_INDEX.expanded)}
        style={styles.handleTarget}
      >
        <View style={styles.handle} />
      </Pressable>
    ),
    [t, isExpanded, ref, styles]
  );

  return (
    <>
      {!isExpanded && <Animated.View style={[styles.legend, legendStyle]}>{legend}</Animated.View>}
      <BottomSheet
        ref={ref}
        index={SNAP_INDEX.half}
        snapPoints={[COLLAPSED_HEIGHT, halfHeight, expandedHeight]}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        onChange={index => setIsExpanded(index === SNAP_INDEX.expanded)}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        {children}
      </BottomSheet>
      {controls && !isExpanded && (
        <Animated.View style={[styles.controls, controlsStyle]}>{controls}</Animated.View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  legend: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: LEGEND_HEIGHT,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handleTarget: { alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
  handle: { width: 38, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
}));
