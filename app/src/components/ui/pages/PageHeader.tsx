import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PlacementContext } from '../../../navigation/tabs';
import { useGo } from '../../../navigation/useGo';
import { colors, radius, sizes, space } from '../../../theme';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { AppText } from '../AppText';
import { IconButton, type IconAction } from '../Icon';
import { Column, Row } from '../Layout';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The large header of a home page, which scrolls away with the content. */
  hero?: boolean;
  /** Tiles at the right. A false entry is left out. */
  actions?: readonly (IconAction | false | null | undefined)[];
  /** Actions behind a "More actions" tile. */
  menu?: readonly (MenuAction | false | null | undefined)[];
  /** Drawn on the indigo, under the title. */
  headerContent?: ReactNode;
}

/** A longer title is a name, set smaller so that more of it shows between the tiles. */
const LONG_TITLE = 20;

export function PageHeader({
  title,
  subtitle,
  hero,
  actions,
  menu,
  headerContent,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const go = useGo();
  const placement = use(PlacementContext);
  const [menuOpen, setMenuOpen] = useState(false);
  const hasBack = placement === 'underMore' || (placement === 'stack' && navigation.canGoBack());
  const isTight = useWindowDimensions().width < sizes.column && title.length > LONG_TITLE;
  const [usual, smaller] = hero ? (['hero', 'title'] as const) : (['title', 'strong'] as const);

  // Names the browser's tab.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Column gap={space.gutter} style={[styles.header, hero && styles.hero]}>
      <Row gap={space.sm} style={styles.bar}>
        {hasBack ? (
          <IconButton icon="arrow-back" tone="glass" label={t('common.back')} onPress={go.back} />
        ) : null}
        <Column gap={0} grow style={hero ? null : styles.words}>
          <AppText
            role="heading"
            variant={isTight ? smaller : usual}
            tone="onSolid"
            numberOfLines={3}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="hint" tone="onPrimaryMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions?.map(
          (action) => action && <IconButton key={action.label} {...action} tone="glass" />,
        )}
        {menu?.some(Boolean) ? (
          <IconButton
            icon="ellipsis-horizontal"
            tone="glass"
            label={t('common.moreActions')}
            onPress={() => setMenuOpen(true)}
          />
        ) : null}
      </Row>
      {headerContent}
      {menu ? (
        <ActionMenu
          visible={menuOpen}
          title={title}
          actions={menu}
          onClose={() => setMenuOpen(false)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: space.gutter,
    paddingTop: space.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
  hero: {
    padding: space.lg,
    paddingTop: space.lg,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  bar: { minHeight: sizes.target },
  words: { paddingLeft: space.xs },
});
