import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** Surrounds a form control with its label, and its hint or error. */
export function Field({ label, isOptional = false, hint, error, counter, children, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="section" style={styles.label}>
            {label}
          </Text>
          {isOptional && <Text variant="caption">{`(${t('common.optional')})`}</Text>}
        </View>
      ) : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldError message={error} />
            {!error && hint ? <Text variant="caption">{hint}</Text> : null}
          </View>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  label: { flexShrink: 1 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
