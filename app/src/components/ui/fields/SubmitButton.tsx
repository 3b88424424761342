import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../../../hooks/useSchemaForm';
import { space, type Tone } from '../../../theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';

export interface SubmitProps {
  form: FormStatus;
  /** "Save" unless given. */
  submitLabel?: string;
  submitTone?: Tone;
  submitDisabled?: boolean;
}

/** The form's button, under any problem that no field shows. */
export function SubmitButton({
  form,
  submitLabel,
  submitTone,
  submitDisabled,
}: SubmitProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={space.sm}>
      {form.problem ? <Notice tone="danger" message={form.problem} /> : null}
      <Button
        label={submitLabel ?? t('common.save')}
        tone={submitTone}
        disabled={submitDisabled}
        busy={form.busy}
        onPress={() => void form.submit()}
      />
    </Column>
  );
}
