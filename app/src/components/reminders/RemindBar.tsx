import type { DueFilter } from '@fees/core/api/dueList';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../ui';
import { SendNowSheet } from './SendNowSheet';

interface Props {
  filter: DueFilter;
  /** The ticked dues, or null to remind everyone that the filter lists. */
  chosen: string[] | null;
  onChoose: (dueIds: string[] | null) => void;
}

export function RemindBar({ filter, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const count = chosen?.length;
  const label = count === undefined ? 'remindNow' : count === 0 ? 'selectHint' : 'remindChosen';
  return (
    <Row gap={8}>
      <Button
        small
        variant="outline"
        label={t(chosen ? 'common.cancel' : 'dashboard.list.select')}
        onPress={() => onChoose(chosen ? null : [])}
      />
      <Column grow>
        <Button
          small
          label={t(`dashboard.list.${label}`, { count: count ?? 0 })}
          disabled={count === 0}
          onPress={() => setAsking(true)}
        />
      </Column>
      {isAsking ? (
        <SendNowSheet
          selection={chosen ? { dueIds: chosen } : { filter }}
          onClose={() => setAsking(false)}
          onSent={() => onChoose(null)}
        />
      ) : null}
    </Row>
  );
}
