import { useTranslation } from 'react-i18next';

import { SegmentBar } from './SegmentBar';

/** `step` is 1-based. */
export function StepProgress({ step, stepCount, style }) {
  const { t } = useTranslation();
  return (
    <SegmentBar
      accessible
      role="progressbar"
      aria-label={t('common.stepOf', { step, stepCount })}
      colors={Array.from({ length: stepCount }, (_, index) =>
        index < step ? 'primary' : 'border'
      )}
      height={5}
      style={style}
    />
  );
}
