import type { NamedDue } from '@fees/core/api/dues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { Button, RowCard, SectionHeading } from '../ui';
import type { IconName } from '../ui/Icon';
import { dueBadge } from './dueBadge';
import { dueInWords } from './feeWords';

interface Props {
  title: string;
  icon: IconName;
  dues: NamedDue[];
  /** How many show before "Show all". */
  atFirst?: number;
}

export function DueGroup({ title, icon, dues, atFirst = Infinity }: Props): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const [limit, setLimit] = useState(atFirst);
  if (dues.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} icon={icon} />
      {dues.slice(0, limit).map((due) => (
        <RowCard
          key={due.id}
          title={due.periodLabel}
          subtitle={dueInWords(due, money)}
          amount={money(due.unsettled || due.amount + due.lateFeeApplied)}
          badge={dueBadge(due)}
          onPress={() => go.to('DueDetail', { dueId: due.id })}
        />
      ))}
      {dues.length > limit ? (
        <Button
          small
          variant="text"
          label={t('fees.tab.showAll', { count: dues.length })}
          onPress={() => setLimit(Infinity)}
        />
      ) : null}
    </>
  );
}
