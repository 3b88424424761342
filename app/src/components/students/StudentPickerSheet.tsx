import type { RosterEntry } from '@fees/core/api/students';
import { studentMatcher } from '@fees/core/search';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '../../hooks/useRoster';
import { AppText, Button, QueryFallback, RowCard, SearchBox, Sheet } from '../ui';

const SHOWN_AT_ONCE = 40;

interface Props {
  title: string;
  /** Leaves out this batch's students. */
  outsideBatchId?: string;
  /** The sheet closes once this has succeeded. */
  onPick: (studentIds: string[]) => unknown;
  onClose: () => void;
}

/** Picks several active students. Mount it only while it is open. */
export function StudentPickerSheet({
  title,
  outsideBatchId = '',
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const [chosen, setChosen] = useState<string[]>([]);
  const roster = useRoster(
    useCallback(
      (everyone: RosterEntry[]) =>
        everyone
          .filter(
            ({ status, batchIds }) => status === 'active' && !batchIds.includes(outsideBatchId),
          )
          .filter(studentMatcher(search)),
      [search, outsideBatchId],
    ),
  );
  const found = roster.data?.pages[0]?.items ?? [];

  async function finish(): Promise<void> {
    await onPick(chosen);
    onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('students.picker.choose', { count: chosen.length })}
          disabled={chosen.length === 0}
          onPress={finish}
        />
      }
    >
      <SearchBox label={t('students.search')} onSearch={setSearch} />
      {roster.data ? null : <QueryFallback query={roster} />}
      {roster.data && found.length === 0 ? (
        <AppText tone="muted">{t('students.picker.nobody')}</AppText>
      ) : null}
      {found.length > 1 ? (
        <Button
          small
          variant="text"
          label={t('students.picker.all', { count: found.length })}
          onPress={() =>
            setChosen(
              union(
                chosen,
                found.map(({ id }) => id),
              ),
            )
          }
        />
      ) : null}
      {found.slice(0, shown).map(({ id, name, payerName }) => (
        <RowCard
          key={id}
          title={name}
          subtitle={payerName}
          selected={chosen.includes(id)}
          onPress={() => setChosen((ids) => xor(ids, [id]))}
        />
      ))}
      {found.length > shown ? (
        <Button
          variant="soft"
          label={t('common.showMore')}
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      ) : null}
    </Sheet>
  );
}
