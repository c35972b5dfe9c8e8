import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tag } from '../../components/Tag';
import { useFamilyMarker } from '../../hooks/family/useFamilyMarker';
import { ThemeScope } from '../../styles/ThemeProvider';
import { useIsNarrowLayout } from '../../styles/useIsNarrowLayout';
import { formatResult, getProposalTone } from './proposalLabels';

/**
 * The family's verdict on `userId`, which only the seeker sees. Renders nothing without a proposal.
 * `variant` is 'default', 'onDark' (over a photo or gradient) or 'compact' (shorter text).
 */
export function FamilyMarker({ userId, variant = 'default', style }) {
  const { t } = useTranslation();
  const marker = useFamilyMarker(userId);
  // In a narrow list row, the label needs the icon's space.
  const isIconHidden = useIsNarrowLayout() && variant === 'compact';
  if (!marker) return null;

  const keyPrefix = variant === 'compact' ? 'family.compactMarker' : 'family.marker';
  return (
    <ThemeScope scheme={variant === 'onDark' ? 'light' : undefined}>
      <Tag
        icon={isIconHidden ? undefined : 'people'}
        tone={getProposalTone(marker)}
        label={formatResult(t, keyPrefix, marker)}
        style={[styles.tag, style]}
      />
    </ThemeScope>
  );
}

const styles = StyleSheet.create({ tag: { maxWidth: '100%' } });
