import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Field } from '../../../components/Field';
import { TextField } from '../../../components/TextField';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useFormField } from '../../../hooks/useFormField';
import { createStyles } from '../../../styles/createStyles';
import { ChoiceField } from './ChoiceField';

const PART_WIDTHS = { day: 76, month: 144, year: 88 };
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The month is chosen by name, so day and month cannot be swapped in any country. */
export function BirthDateField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { formatMonthName } = useDateFormat();
  const { value, onChange, error } = useFormField({ control, name: 'birthDateParts' });

  function getPartProps(part) {
    const label = t(`profileForm.birthDate.${part}`);
    const style = { flexGrow: 1, flexBasis: PART_WIDTHS[part] * fontScale, maxWidth: '100%' };
    return { label, placeholder: label, isLabelHidden: true, value: value[part], style };
  }

  return (
    <Field
      label={t('profileForm.birthDate.label')}
      hint={t('profileForm.birthDate.hint')}
      error={error}
    >
      <View style={styles.row}>
        <TextField
          {...getPartProps('day')}
          inputMode="numeric"
          onChangeText={day => onChange({ ...value, day })}
        />
        <ChoiceField
          {...getPartProps('month')}
          options={MONTHS.map(month => ({ value: month, label: formatMonthName(month) }))}
          onChange={month => onChange({ ...value, month })}
        />
        <TextField
          {...getPartProps('year')}
          inputMode="numeric"
          onChangeText={year => onChange({ ...value, year })}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
