import { BILLING_NEED, type StudentFee } from '@fees/core/api/fees';
import type { Student } from '@fees/core/api/students';
import { monthOf } from '@fees/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useFeeRemoval } from '../../hooks/useStudentFees';
import { useToday } from '../../hooks/useToday';
import { ActionMenu, confirm, IconButton, RowCard, showToast } from '../ui';
import { EndSheet, PauseSheet, ResumeSheet } from './FeeSpanSheets';
import { DiscountSheet, FeeCorrectionSheet } from './FeeTermSheets';
import { feeBadge, feeInWords, hasEnded, pausesLeft } from './feeWords';

const SHEETS = {
  discount: DiscountSheet,
  pause: PauseSheet,
  resume: ResumeSheet,
  end: EndSheet,
  correct: FeeCorrectionSheet,
};

interface Props {
  fee: StudentFee;
  student: Pick<Student, 'name' | 'status'>;
}

/** One of a student's fees, with all that can be done to it. */
export function FeeCard({ fee, student }: Props): ReactElement {
  const { t } = useTranslation();
  const can = useCan();
  const money = useMoney();
  const thisMonth = monthOf(useToday());
  const removal = useFeeRemoval(fee.id);
  const [menuOpen, setMenuOpen] = useState(false);
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const isActive = student.status === 'active';
  const runs = isActive && !hasEnded(fee, thisMonth);
  const openMenu = (): void => setMenuOpen(true);

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('fees.fee.removeAsk', { plan: fee.planName }),
      message: t('fees.fee.removeMessage', { name: student.name }),
      confirmLabel: t('fees.fee.remove'),
      danger: true,
    });
    if (!agreed) return;
    await removal.mutateAsync();
    showToast(t('fees.fee.removed'));
  }

  return (
    <>
      <RowCard
        title={fee.planName}
        subtitle={feeInWords(fee, thisMonth, money)}
        amount={money(fee.payable)}
        badge={feeBadge(fee, thisMonth)}
        trailing={
          can(BILLING_NEED) ? (
            <IconButton
              icon="create-outline"
              label={t('fees.fee.change', { plan: fee.planName })}
              onPress={openMenu}
            />
          ) : null
        }
      />
      <ActionMenu
        visible={menuOpen}
        title={fee.planName}
        onClose={() => setMenuOpen(false)}
        actions={[
          {
            icon: 'pricetag-outline',
            label: t('fees.fee.edit'),
            onPress: () => setSheet('discount'),
          },
          runs &&
            fee.periodMonths !== null && {
              icon: 'pause-outline',
              label: t('fees.fee.pause'),
              hint: t('fees.fee.pauseHint'),
              onPress: () => setSheet('pause'),
            },
          runs &&
            pausesLeft(fee, thisMonth).length > 0 && {
              icon: 'play-outline',
              label: t('fees.fee.resume'),
              onPress: () => setSheet('resume'),
            },
          {
            icon: 'stop-circle-outline',
            label: t(fee.endMonth ? 'fees.fee.changeEnd' : 'fees.fee.end'),
            onPress: () => setSheet('end'),
          },
          isActive &&
            can('owner') && {
              icon: 'build-outline',
              label: t('fees.fee.correct'),
              hint: t('fees.fee.correctHint'),
              onPress: () => setSheet('correct'),
            },
          can('owner') && {
            icon: 'trash-outline',
            tone: 'danger',
            label: t('fees.fee.remove'),
            hint: t('fees.fee.removeHint'),
            onPress: remove,
          },
        ]}
      />
      {OpenSheet ? <OpenSheet fee={fee} onClose={() => setSheet(undefined)} /> : null}
    </>
  );
}
