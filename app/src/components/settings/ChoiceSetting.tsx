import { useState, type ReactElement } from 'react';
import { OptionSheet, SettingsRow, showFailure, type Choice, type IconName } from '../ui';
import type { Tone } from '../../theme';

interface Props<Value> {
  title: string;
  icon: IconName;
  tone: Tone;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => Promise<unknown>;
}

/** A settings row that opens its choices, and saves the one that is picked. */
export function ChoiceSetting<Value>({
  options,
  value,
  onChange,
  ...row
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        {...row}
        hint={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={row.title}
        options={options}
        selected={[value]}
        onPick={(picked) => picked !== value && void onChange(picked).catch(showFailure)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
