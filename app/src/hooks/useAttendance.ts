import type { Mark, Register, RegisterEdit, StudentAttendance } from '@fees/core/api/attendance';
import type { Batch } from '@fees/core/api/batches';
import { formatShortDay, type Day, type Instant, type Month } from '@fees/core/calendar';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '../platform/ids';
import { getAttendance, getRegister, registerPath } from '../services/batches';
import { instituteKey, queryClient } from '../services/queryClient';
import { serverClock } from '../services/serverClock';
import { useInstituteQuery } from './useInstituteData';
import { useMembership } from './useMembership';
import { useOutboxEntries, useOutboxSend } from './useOutbox';

export const useStudentAttendance = (id: string, month: Month): UseQueryResult<StudentAttendance> =>
  useInstituteQuery(['attendance', id, month], (api) => getAttendance(api, id, month), {
    keepPrevious: true,
  });

interface OpenRegister {
  query: UseQueryResult<Register>;
  /** By student: what is saved, under what waits to sync, under what was tapped here. */
  marks: Map<string, Mark>;
  dirty: boolean;
  setMarks: (studentIds: string[], mark: Mark) => void;
  discard: () => void;
  /** Sends only what was tapped here, so that others' marks stand. False if it waits to sync. */
  save: (summary: string) => Promise<boolean>;
}

export function useRegister(batch: Batch, date: Day): OpenRegister {
  const { t } = useTranslation();
  const { instituteId } = useMembership();
  const key = ['register', batch.id, date];
  const path = registerPath(batch.id);
  const query = useInstituteQuery(key, (api) => getRegister(api, batch.id, date));
  const send = useOutboxSend();
  const waiting = useOutboxEntries<RegisterEdit>('attendance')
    .filter((entry) => entry.path === path && entry.body.date === date && entry.refusal === null)
    .flatMap(({ body }) => body.marks);
  const [taps, setTaps] = useState<
    Record<string, { studentId: string; mark: Mark; editedAt: Instant }>
  >({});
  const tapped = Object.values(taps);

  function setMarks(studentIds: string[], mark: Mark): void {
    const editedAt = serverClock.now();
    const added = studentIds.map((studentId) => [studentId, { studentId, mark, editedAt }]);
    setTaps((earlier) => ({ ...earlier, ...Object.fromEntries(added) }));
  }

  async function save(summary: string): Promise<boolean> {
    const delivery = await send<Register>({
      id: newId(),
      kind: 'attendance',
      need: 'attendance',
      method: 'put',
      path,
      body: { date, marks: tapped },
      title: t('batches.attendance.entry', { batch: batch.name, date: formatShortDay(date) }),
      detail: summary,
    });
    if (delivery.synced)
      queryClient.setQueryData([...instituteKey(instituteId), ...key], delivery.answer);
    // What was tapped while the save was on its way is still unsaved.
    setTaps((latest) =>
      Object.fromEntries(Object.entries(latest).filter(([id, tap]) => tap !== taps[id])),
    );
    return delivery.synced;
  }

  const layers = [...(query.data?.marks ?? []), ...waiting, ...tapped];
  return {
    query,
    marks: new Map(layers.map(({ studentId, mark }) => [studentId, mark])),
    dirty: tapped.length > 0,
    setMarks,
    discard: () => setTaps({}),
    save,
  };
}
