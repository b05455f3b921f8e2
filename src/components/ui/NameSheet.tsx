import { t } from 'i18next';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from './Button';
import { FormSheet } from './FormSheet';
import { NameField, useNameForm } from './NameField';

type Props = {
  title: string;
  initialName: string;
  placeholder?: string;
  submitLabel?: string;
  secondaryButton?: ReactNode;
  /** The owner closes the sheet, so that it stays open with the typed name when a write fails. */
  onSubmit: (name: string) => void;
  onClose: () => void;
};

export function NameSheet({
  title,
  initialName,
  placeholder,
  submitLabel,
  secondaryButton,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { control, handleSubmit } = useNameForm(initialName);
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <FormSheet
      control={control}
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          {secondaryButton}
          <Button isInRow label={submitLabel ?? t('common.done')} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <NameField
        control={control}
        label={t('common.name')}
        placeholder={placeholder}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
