import type { Money } from '@fees/core/money';
import type { ReactElement, ReactNode } from 'react';
import { useMoney } from '../../hooks/useMembership';
import { AppText, Column, Row } from '../ui';

interface Props {
  total: Money;
  caption: string;
  /** An action on the whole list. */
  children?: ReactNode;
}

export function ListTotal({ total, caption, children }: Props): ReactElement {
  const amount = useMoney()(total);
  return (
    <Row spread wrap>
      <Column gap={0}>
        <AppText role="heading" aria-level={2} aria-label={`${amount}, ${caption}`} variant="title">
          {amount}
        </AppText>
        <AppText variant="hint">{caption}</AppText>
      </Column>
      {children}
    </Row>
  );
}
