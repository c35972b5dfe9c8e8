import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function ScreenHeader({
  title,
  onBack,
  backIcon = 'chevron-back',
  hasBackButton = true,
  hasBorder = false,
  right,
  children,
  style,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={[styles.header, hasBorder && styles.bordered, style]}>
      {hasBackButton && (
        <IconButton
          icon={backIcon}
          label={backIcon === 'close' ? t('common.close') : t('common.back')}
          onPress={() => (onBack ? onBack() : navigation.goBack())}
          style={styles.backButton}
        />
      )}
      <View style={styles.center}>
        {children ??
          (title ? (
            <Text variant="headerTitle" role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null)}
      </View>
      {right ? (
        <View
          style={[
            styles.right,
            title && styles.besideTitle,
            right.type === IconButton && styles.iconAlignment,
          ]}
        >
          {right}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  bordered: { borderBottomWidth: 1, borderBottomColor: colors.border },
  // Negative margins align an icon button's glyph, not its touch target, with the screen margin.
  backButton: { marginLeft: -spacing.md, marginRight: spacing.xs },
  iconAlignment: { marginRight: -spacing.md },
  center: { flex: 1 },
  right: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.sm },
  besideTitle: { maxWidth: '50%' },
}));
