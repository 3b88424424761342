import type { Batch } from '@fees/core/api/batches';
import type { RosterEntry } from '@fees/core/api/students';
import { useTranslation } from 'react-i18next';
import { useDeleteBatch, useEditBatch, useJoinBatch, useLeaveBatch } from '../../hooks/useBatches';
import { useGo } from '../../navigation/useGo';
import { isRefusedAs } from '../students/limitOffer';
import { confirm, showToast } from '../ui';

interface Actions extends Record<'archive' | 'restore' | 'remove', () => Promise<unknown>> {
  assign: (studentIds: string[]) => Promise<void>;
  takeOut: (student: RosterEntry) => Promise<void>;
}

export function useBatchActions({ id, name, archived }: Batch): Actions {
  const { t } = useTranslation();
  const go = useGo();
  const edit = useEditBatch();
  const deletion = useDeleteBatch();
  const join = useJoinBatch(id);
  const leave = useLeaveBatch(id);

  async function offerArchive(title: string, message: string): Promise<void> {
    if (await confirm({ title, message, confirmLabel: t('students.detail.archive') }))
      await edit.mutateAsync({ id, archived: true });
  }

  async function remove(): Promise<void> {
    const title = t('students.detail.deleteTitle', { name });
    const message = t('batches.detail.deleteMessage');
    if (!(await confirm({ title, message, confirmLabel: t('common.delete'), danger: true })))
      return;
    try {
      await deletion.mutateAsync(id);
      go.back();
    } catch (error) {
      if (archived || !isRefusedAs(error, 'batch_has_records')) throw error;
      await offerArchive(t('students.detail.cannotDelete', { name }), error.message);
    }
  }

  return {
    remove,
    archive: () =>
      offerArchive(t('students.detail.archiveTitle', { name }), t('batches.detail.archiveMessage')),
    restore: () => edit.mutateAsync({ id, archived: false }),
    async assign(studentIds) {
      await join.mutateAsync(studentIds);
      showToast(t('batches.detail.assigned', { count: studentIds.length }));
    },
    async takeOut(student) {
      const agreed = await confirm({
        title: t('batches.detail.removeTitle', { name: student.name }),
        message: t('batches.detail.removeMessage'),
        confirmLabel: t('batches.detail.removeConfirm'),
      });
      if (agreed) await leave.mutateAsync(student.id);
    },
  };
}
