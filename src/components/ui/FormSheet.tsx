import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Sheet, type SheetProps } from './Sheet';

type Props<Values extends FieldValues, Output> = SheetProps & { control: Control<Values, unknown, Output> };

/** A sheet that asks before it discards what was typed. */
export function FormSheet<Values extends FieldValues, Output>({
  control,
  onClose,
  ...sheetProps
}: Props<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  return (
    <>
      <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirmingClose(true) : onClose} />
      {isConfirmingClose && (
        <Dialog
          title={t('common.discardInput.title')}
          message={t('common.discardInput.message')}
          onDismiss={() => setIsConfirmingClose(false)}
        >
          <Button label={t('common.discardInput.keepEditing')} onPress={() => setIsConfirmingClose(false)} />
          <Button variant="danger" label={t('common.discard')} onPress={onClose} />
        </Dialog>
      )}
    </>
  );
}
