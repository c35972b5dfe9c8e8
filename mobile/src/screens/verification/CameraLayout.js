import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';

const STEP_COUNT = 2;

/** The dark frame of the two camera steps. `controls` are pinned at the bottom. */
export function CameraLayout({ title, step, onBack, controls, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  // With large text, a pinned footnote would hide the instruction.
  const isCompact = useIsCompactLayout();

  const counter = (
    <Text variant="banner" color="textSecondary">
      {t('verification.camera.step', { step, stepCount: STEP_COUNT })}
    </Text>
  );
  const header = (
    <View>
      <ScreenHeader title={title} onBack={onBack} right={counter} />
      <StepProgress step={step} stepCount={STEP_COUNT} style={styles.progress} />
    </View>
  );
  const footnote = (
    <Footnote
      icon="lock-closed"
      align="center"
      text={t('verification.camera.privacy')}
      style={styles.footnote}
    />
  );
  const footer = (
    <>
      {controls}
      {!isCompact && footnote}
    </>
  );

  return (
    <Screen background="dark" header={header} footer={footer} contentStyle={styles.content}>
      {children}
      {isCompact && footnote}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  content: { justifyContent: 'center', gap: spacing.xl },
  footnote: { marginTop: spacing.sm },
}));
