import { sumOf, type Money } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMembership';
import { space, type Tone } from '../../theme';
import { Card, Column, KeyValue, ProgressBar } from '../ui';

export interface Part {
  label: string;
  amount: Money;
  hint?: string;
}

/** The parts of one total, each with a bar for its share. */
export function Proportions({
  parts,
  tone,
}: {
  parts: readonly Part[];
  tone?: Tone;
}): ReactElement {
  const money = useMoney();
  const total = sumOf(parts, ({ amount }) => amount);
  return (
    <Card gap={space.gutter}>
      {parts.map(({ label, amount, hint }, index) => (
        <Column key={index} gap={6}>
          <KeyValue label={label} hint={hint} value={money(amount)} />
          <ProgressBar label={label} value={amount / total} tone={tone} />
        </Column>
      ))}
    </Card>
  );
}
