import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Connects a control to react-hook-form. `error` is the translated validation message. */
export function useFormField({ control, name, maxLength }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error =
    fieldState.error &&
    t([`validation.${fieldState.error.message}`, 'validation.invalid'], { maxLength });

  return { ...field, error };
}
