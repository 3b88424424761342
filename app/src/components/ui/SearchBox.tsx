import debounce from 'lodash/debounce';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Icon';
import { InputBox } from './InputBox';

interface Props {
  /** Also the placeholder. */
  label: string;
  /** Called with the trimmed text once typing pauses. Pass a stable function, such as a state setter. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
  /** The search in force, where something else can drop it. The box then empties too. */
  value?: string;
}

const PAUSE_MS = 200;

export function SearchBox({ label, onSearch, autoFocus, value }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(value ?? '');
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (!value) setText('');
  }
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);

  function type(typed: string): void {
    setText(typed);
    search(typed.trim());
  }

  return (
    <InputBox
      icon="search-outline"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={type}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      trailing={
        text ? (
          <IconButton
            plain
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => type('')}
          />
        ) : null
      }
    />
  );
}
