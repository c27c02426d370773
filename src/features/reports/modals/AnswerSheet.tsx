import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Banner, Button, Sheet } from '@/components/ui';

interface Props<Values extends FieldValues> {
  title: string;
  caption?: string;
  form: UseFormReturn<Values>;
  /** Resolves to whether `values` were saved. The sheet stays open if they were not. */
  onSubmit: (values: Values) => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, with a Save button and a confirmation before unsaved input is discarded. */
export function AnswerSheet<Values extends FieldValues>({
  form: { control, handleSubmit },
  onSubmit,
  onClose,
  ...sheetProps
}: Props<Values>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control });
  const [isConfirming, setIsConfirming] = useState(false);
  const submitForm = handleSubmit(async (values) => {
    if (await onSubmit(values)) onClose();
  });

  const footer = isConfirming ? (
    <Banner tone="danger" title="Discard your changes?">
      <Button label="Keep editing" variant="secondary" grow onPress={() => setIsConfirming(false)} />
      <Button label="Discard" variant="secondary" grow onPress={onClose} />
    </Banner>
  ) : (
    <Button label="Save" busy={isSubmitting} onPress={submitForm} />
  );
  return <Sheet {...sheetProps} footer={footer} onClose={isDirty ? () => setIsConfirming(true) : onClose} />;
}
