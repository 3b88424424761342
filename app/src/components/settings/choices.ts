import { CURRENCIES, currencySymbol } from '@fees/core/money';
import { timeZoneNames } from '@fees/core/zone';
import once from 'lodash/once';

export const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({
  value,
  label: currencySymbol(value) === value ? value : `${value} (${currencySymbol(value)})`,
}));

export const zoneOptions = once(() =>
  timeZoneNames().map((value) => ({ value, label: value.replaceAll('_', ' ') })),
);
