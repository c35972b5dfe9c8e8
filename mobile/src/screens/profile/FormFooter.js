import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';

/** The submit button of a long form. It points to invalid fields, which may be scrolled out of view. */
export function FormFooter({ control, error, problemMessage, ...buttonProps }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const message = problemMessage ?? (Object.keys(errors).length > 0 && t('profileForm.hasErrors'));

  return (
    <>
      {message ? <Notice tone="error" message={message} /> : <ErrorNotice error={error} />}
      <Button {...buttonProps} />
    </>
  );
}
