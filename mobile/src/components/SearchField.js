import { useTranslation } from 'react-i18next';

import { createStyles } from '../styles/createStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

export function SearchField({ label, value, onChangeText, placeholder, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearButton = value ? (
    <IconButton
      icon="close-circle"
      label={t('common.clear')}
      color="textSecondary"
      onPress={() => onChangeText('')}
    />
  ) : null;

  return (
    <InputBox
      role="searchbox"
      aria-label={label ?? placeholder}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      left={<Icon name="search" size={20} color="textSecondary" style={styles.icon} />}
      right={clearButton}
      style={[styles.box, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  box: { borderRadius: radii.full, paddingRight: spacing.xs },
  icon: { marginLeft: spacing.lg, marginRight: -spacing.xs },
}));
