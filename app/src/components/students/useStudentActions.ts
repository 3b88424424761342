import type { RosterEntry } from '@fees/core/api/students';
import { useTranslation } from 'react-i18next';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useAdvanceReading } from '../../hooks/usePayments';
import { useDeleteStudent, useSetArchived } from '../../hooks/useStudents';
import { useGo } from '../../navigation/useGo';
import { confirm, showToast, type ButtonAction } from '../ui';
import { isRefusedAs, useLimitOffer } from './limitOffer';

interface Actions extends Record<'archive' | 'restore' | 'remove', () => Promise<void>> {
  limitOffer: ButtonAction | undefined;
}

export function useStudentActions({ id, name, status }: RosterEntry): Actions {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const money = useMoney();
  const readAdvance = useAdvanceReading(id);
  const setArchived = useSetArchived(id);
  const deletion = useDeleteStudent();

  async function offerArchive(title: string, reason: string): Promise<void> {
    const advance = can('payments') ? await readAdvance() : 0;
    const message =
      advance > 0
        ? `${reason}\n\n${t('students.detail.archiveAdvance', { name, amount: money(advance) })}`
        : reason;
    if (!(await confirm({ title, message, confirmLabel: t('students.detail.archive') }))) return;
    await setArchived.mutateAsync(true);
    showToast(t('students.detail.archivedToast', { name }));
  }

  async function restore(): Promise<void> {
    await setArchived.mutateAsync(false);
    showToast(t('students.detail.restored', { name }));
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('students.detail.deleteTitle', { name }),
      message: t('students.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    try {
      await deletion.mutateAsync(id);
    } catch (error) {
      if (status === 'archived' || !isRefusedAs(error, 'student_has_payments')) throw error;
      return offerArchive(t('students.detail.cannotDelete', { name }), error.message);
    }
    showToast(t('students.detail.deleted', { name }));
    go.back();
  }

  return {
    archive: () =>
      offerArchive(
        t('students.detail.archiveTitle', { name }),
        t('students.detail.archiveMessage'),
      ),
    restore,
    remove,
    limitOffer: useLimitOffer(setArchived.error),
  };
}
