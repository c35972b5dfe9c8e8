import { PRESET_COMMENT_KEYS } from '@toran/domain/family';
import { MAX_LENGTH } from '@toran/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { useFormField } from '../../hooks/useFormField';
import { createStyles } from '../../styles/createStyles';
import { joinFacts } from '../discover/memberText';

/** Shows the vote's comment, and opens a sheet with the preset comments and a text field. */
export function VoteCommentField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxLength = MAX_LENGTH.voteComment;
  const preset = useFormField({ control, name: 'presetKey' });
  const comment = useFormField({ control, name: 'comment', maxLength });
  const label = t('family.vote.presetLabel');
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <SelectField
        label={label}
        isLabelHidden
        placeholder={label}
        icon="create-outline"
        value={joinFacts([
          preset.value && t(`family.preset.${preset.value}`),
          comment.value.trim(),
        ])}
        numberOfLines={2}
        error={comment.error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={label}
        footer={<Button label={t('common.done')} size="large" onPress={closeSheet} />}
      >
        <View style={styles.presets}>
          {PRESET_COMMENT_KEYS.map(key => (
            <Chip
              key={key}
              role="checkbox"
              label={t(`family.preset.${key}`)}
              isSelected={preset.value === key}
              onPress={() => preset.onChange(preset.value === key ? null : key)}
            />
          ))}
        </View>
        {/* A value passed through the sheet's portal would arrive a render late and move the caret. */}
        <FormTextField
          control={control}
          name="comment"
          label={t('family.vote.commentLabel')}
          maxLength={maxLength}
          multiline
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
