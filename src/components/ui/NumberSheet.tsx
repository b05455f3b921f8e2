import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/mini';

import { createIntegerTextSchema } from '@/domain/schemas/fields';
import { useFormatters } from '@/hooks/runtime';

import { Button } from './Button';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';

type Props = {
  title: string;
  initialValue: number;
  min: number;
  max: number;
  onSubmit: (value: number) => void;
  onClose: () => void;
};

/** Takes a typed whole number above the keyboard, with a Done button because the iOS number pad has no return key. */
export function NumberSheet({ title, initialValue, min, max, onSubmit, onClose }: Props): ReactNode {
  const { formatNumber } = useFormatters();
  const { control, handleSubmit } = useForm({
    defaultValues: { value: String(initialValue) },
    resolver: zodResolver(z.object({ value: createIntegerTextSchema(min, max) })),
  });
  const submitForm = handleSubmit(({ value }) => {
    onSubmit(value);
    onClose();
  });
  const range = { min: formatNumber(min), max: formatNumber(max) };

  return (
    <FormSheet
      control={control}
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="value"
        label={t('common.range', range)}
        invalidText={t('errors.wholeNumber', range)}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
