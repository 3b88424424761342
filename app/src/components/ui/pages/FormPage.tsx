import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { space } from '../../../theme';
import { SubmitButton, type SubmitProps } from '../fields/SubmitButton';
import { askToDiscard } from '../FormSheet';
import { Page } from './Page';
import type { FrameProps } from './PageFrame';

interface Props extends SubmitProps, Omit<FrameProps, 'hero'> {
  children: ReactNode;
}

/** A form with its button always in view, which asks before typed changes are lost. */
export function FormPage({
  form,
  submitLabel,
  submitTone,
  submitDisabled,
  footer,
  children,
  ...header
}: Props): ReactElement {
  const navigation = useNavigation();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (form.isSaving() || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return (
    <Page
      {...header}
      gap={space.gutter}
      footer={
        <>
          {footer}
          <SubmitButton
            form={form}
            submitLabel={submitLabel}
            submitTone={submitTone}
            submitDisabled={submitDisabled}
          />
        </>
      }
    >
      {children}
    </Page>
  );
}
