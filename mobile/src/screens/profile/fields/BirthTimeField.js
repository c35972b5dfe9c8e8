import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { TextField } from '../../../components/TextField';
import { useFormField } from '../../../hooks/useFormField';
import { createStyles } from '../../../styles/createStyles';
import { useEnumOptions } from './useEnumOptions';

const PERIODS = ['am', 'pm'];

export function BirthTimeField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange, error } = useFormField({ control, name: 'zodiac.timeParts' });
  const periodOptions = useEnumOptions('profileForm.birthTime', PERIODS);

  return (
    <Field
      label={t('profileForm.birthTime.label')}
      hint={t('profileForm.birthTime.hint')}
      error={error}
    >
      <View style={styles.row}>
        {['hour', 'minute'].map(part => (
          <TextField
            key={part}
            label={t(`profileForm.birthTime.${part}`)}
            placeholder={t(`profileForm.birthTime.${part}`)}
            isLabelHidden
            inputMode="numeric"
            value={value[part]}
            onChangeText={text => onChange({ ...value, [part]: text })}
            style={styles.part}
          />
        ))}
        <ChipGroup
          options={periodOptions}
          value={value.period}
          onChange={period => onChange({ ...value, period })}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  part: { flexGrow: 1, flexBasis: 84 },
}));
