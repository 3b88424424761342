import type { StudentFilter } from '@fees/core/api/students';
import { FEE_STATUSES } from '@fees/core/ledger/status';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../../hooks/useBatches';
import { useCan } from '../../hooks/useMembership';
import { Chip, ChipScroller, OptionSheet } from '../ui';

interface Props {
  filter: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

export const StudentFilters = memo(function StudentFilters({
  filter,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const can = useCan();
  const batches = useBatches().data ?? [];
  const [picking, setPicking] = useState(false);
  const batch = batches.find(({ id }) => id === filter.batchId);
  const everyBatch = t('students.filter.everyBatch');
  return (
    <>
      <ChipScroller>
        {batches.length > 0 ? (
          <Chip
            icon="chevron-down"
            label={batch?.name ?? everyBatch}
            selected={Boolean(batch)}
            onPress={() => setPicking(true)}
          />
        ) : null}
        {(can('payments') ? FEE_STATUSES : []).map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={t(`students.status.${status}`)}
            selected={filter.feeStatus === status}
            onPress={() =>
              onChange({ ...filter, feeStatus: filter.feeStatus === status ? undefined : status })
            }
          />
        ))}
        <Chip
          role="checkbox"
          icon="archive-outline"
          label={t('students.archived')}
          selected={filter.status === 'archived'}
          onPress={() => onChange({ ...filter, status: filter.status ? undefined : 'archived' })}
        />
      </ChipScroller>
      <OptionSheet
        visible={picking}
        title={t('students.filter.batch')}
        options={[
          { value: '', label: everyBatch },
          ...batches.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        selected={[filter.batchId ?? '']}
        onPick={(batchId) => onChange({ ...filter, batchId: batchId || undefined })}
        onClose={() => setPicking(false)}
      />
    </>
  );
});
