import type { ReactElement } from 'react';
import { i18n } from '../../i18n';
import { space } from '../../theme';
import { SubmitButton, type SubmitProps } from './fields/SubmitButton';
import { Column } from './Layout';
import { confirm } from './overlayState';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

export const askToDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.form.discardTitle'),
    message: i18n.t('common.form.discardMessage'),
    confirmLabel: i18n.t('common.form.discard'),
    cancelLabel: i18n.t('common.form.keepEditing'),
    danger: true,
  });

type Props = SubmitProps & Pick<SheetProps, 'title' | 'onClose' | 'children'>;

/** A short form in a sheet. Mount it when it opens, so that each opening starts afresh. */
export function FormSheet({ title, onClose, children, ...submit }: Props): ReactElement {
  async function close(): Promise<void> {
    if (!submit.form.dirty || (await askToDiscard())) onClose();
  }
  return (
    <Sheet visible title={title} onClose={() => void close()} footer={<SubmitButton {...submit} />}>
      <Column gap={space.gutter}>{children}</Column>
    </Sheet>
  );
}
