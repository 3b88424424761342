import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  label?: string;
  /** Says what is inside, such as "Discount, email, notes". */
  hint?: string;
  /** Opens the fold whenever it turns true, as when a field inside has an error. */
  openWhen?: boolean;
  children: ReactNode;
}

export function MoreOptions({ label, hint, openWhen = false, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [fold, setFold] = useState({ open: openWhen, openWhen });
  if (fold.openWhen !== openWhen) setFold({ open: fold.open || openWhen, openWhen });
  const title = label ?? t('common.moreOptions');
  return (
    <Column gap={space.gutter}>
      <Touchable
        aria-label={title}
        aria-expanded={fold.open}
        onPress={() => setFold({ ...fold, open: !fold.open })}
        style={styles.toggle}
      >
        <IconTile icon="options-outline" size={32} />
        <Column gap={0} grow>
          <AppText variant="strong" tone="primary">
            {title}
          </AppText>
          {hint ? <AppText variant="hint">{hint}</AppText> : null}
        </Column>
        <Icon name={fold.open ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
      </Touchable>
      {fold.open ? children : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: space.md,
  },
});
