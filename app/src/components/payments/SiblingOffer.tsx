import type { Debtor } from '@fees/core/ledger/familySplit';
import type { Money } from '@fees/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { Button, SettingsGroup, SwitchRow } from '../ui';
import type { FamilySplit } from './useFamilySplit';

interface Props {
  siblings: readonly Debtor[];
  split: FamilySplit;
  onAmount: (amount: Money) => void;
}

/** Offers the whole family's sum and, once the amount reaches the siblings, their shares of it. */
export function SiblingOffer({ siblings, split, onAmount }: Props): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const { offered, shares, familyBalance, setSplitting } = split;
  if (siblings.length === 0) return null;
  if (offered.length === 0) {
    return (
      <Button
        small
        variant="soft"
        label={t('payments.form.withSiblings', {
          names: siblings.map(({ name }) => name).join(', '),
          amount: money(familyBalance),
        })}
        onPress={() => {
          onAmount(familyBalance);
          setSplitting(true);
        }}
      />
    );
  }
  return (
    <SettingsGroup>
      <SwitchRow
        title={offered
          .map(({ sibling, amount }) =>
            t('payments.form.siblingShare', { amount: money(amount), name: sibling.name }),
          )
          .join(', ')}
        hint={t('payments.form.siblingHint')}
        value={shares.length > 0}
        onChange={setSplitting}
      />
    </SettingsGroup>
  );
}
