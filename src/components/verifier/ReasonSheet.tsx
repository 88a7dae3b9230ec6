import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits';
import { reasonSchema } from '../../../domain/text';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../Sheet';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  /** Also the label of the submit button. */
  title: string;
  consequence: string;
  busy: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function ReasonSheet({
  title,
  consequence,
  busy,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const isOffline = useIsOffline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '' },
  });
  return (
    <Sheet visible title={title} isDirty={formState.isDirty} onClose={onClose}>
      <AppText tone="inkSoft">{consequence}</AppText>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="The owner reads this. Say what to put right."
        maxLength={LIMITS.noteLength}
        multiline
      />
      <Button
        label={title}
        variant="danger"
        busy={busy}
        disabled={isOffline}
        onPress={handleSubmit(({ reason }) => onSubmit(reason))}
      />
    </Sheet>
  );
}
