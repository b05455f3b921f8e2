import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/domain/names';
import { nameSchema } from '@/domain/schemas/fields';

import { FormField } from './FormField';
import type { TextFieldProps } from './TextField';

type NameForm = { name: string };

export function useNameForm(initialName: string): UseFormReturn<NameForm> {
  return useForm({ defaultValues: { name: initialName }, resolver: zodResolver(z.object({ name: nameSchema })) });
}

type Props = TextFieldProps & { control: Control<NameForm> };

export function NameField({ control, ...fieldProps }: Props): ReactNode {
  return (
    <FormField
      control={control}
      name="name"
      invalidText={t('errors.nameLength', { max: MAX_NAME_LENGTH })}
      enterKeyHint="done"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
