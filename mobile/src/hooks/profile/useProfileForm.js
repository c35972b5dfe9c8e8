import { zodResolver } from '@hookform/resolvers/zod';
import { createProfileFormSchema, pickFormValues } from '@toran/domain/profileForm';
import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';

/** Returns a form for the profile fields in the constant `fieldNames`, starting from `values`. */
export function useProfileForm(fieldNames, values) {
  const resolver = useMemo(() => zodResolver(createProfileFormSchema(fieldNames)), [fieldNames]);
  const form = useForm({ resolver, defaultValues: pickFormValues(values, fieldNames) });
  const { subscribe, clearErrors } = form;

  // Choosing another method hides fields, and their errors would otherwise stay until the next submit.
  useEffect(
    () =>
      subscribe({
        name: 'zodiac.method',
        exact: true,
        formState: { values: true },
        callback: ({ name }) => name === 'zodiac.method' && clearErrors('zodiac'),
      }),
    [subscribe, clearErrors]
  );
  return form;
}
