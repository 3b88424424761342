import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { Choice } from './Chips';
import { Icon } from './Icon';
import { Column } from './Layout';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';
import { Touchable } from './Touchable';

interface Props<Value> extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  options: readonly Choice<Value>[];
  selected: readonly Value[];
  onPick: (value: Value) => void;
  /** Stays open for more picks. */
  multiple?: boolean;
  /** A way to make a new option, such as "New fee plan". */
  action?: ButtonAction | false;
}

const SEARCH_FROM = 10;

function OptionList<Value>({
  options,
  selected,
  onPick,
  multiple,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, hint = '' }) =>
    `${label} ${hint}`.toLowerCase().includes(search.toLowerCase()),
  );
  const [on, off] = multiple
    ? (['checkbox', 'square-outline'] as const)
    : (['radio-button-on', 'radio-button-off'] as const);
  return (
    <>
      {options.length >= SEARCH_FROM ? (
        <SearchBox label={t('common.search')} onSearch={setSearch} />
      ) : null}
      <FlatList
        data={matches}
        extraData={selected}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ value }) => String(value)}
        ListEmptyComponent={
          <AppText tone="muted">
            {t(search ? 'common.form.noMatch' : 'common.form.noOptions')}
          </AppText>
        }
        renderItem={({ item }) => {
          const checked = selected.includes(item.value);
          return (
            <Touchable
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={checked}
              aria-label={item.label}
              accessibilityHint={item.hint}
              style={styles.option}
              onPress={() => {
                onPick(item.value);
                if (!multiple) onClose();
              }}
            >
              <Icon
                name={checked ? on : off}
                size={22}
                color={checked ? colors.primary : colors.muted}
              />
              <Column gap={0} grow>
                <AppText variant={checked ? 'strong' : 'body'}>{item.label}</AppText>
                {item.hint ? <AppText variant="hint">{item.hint}</AppText> : null}
              </Column>
            </Touchable>
          );
        }}
      />
    </>
  );
}

export function OptionSheet<Value>(props: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { visible, title, onClose, multiple, action } = props;
  const footer = (
    <>
      {action ? (
        <Button
          icon="add"
          variant="soft"
          {...action}
          onPress={() => {
            onClose();
            return action.onPress();
          }}
        />
      ) : null}
      {multiple ? <Button label={t('common.done')} onPress={onClose} /> : null}
    </>
  );
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      scroll={false}
      footer={action || multiple ? footer : null}
    >
      <OptionList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
