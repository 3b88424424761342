import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Icon';
import { Column, Row } from './Layout';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function SheetFrame({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  children,
  above,
}: SheetProps & { above?: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel
          style={[
            styles.sheet,
            { marginTop: top + space.section, paddingBottom: bottom + space.sm },
          ]}
          onPulledDown={onClose}
          grip={
            <>
              <View style={styles.handle} />
              <Row style={styles.top}>
                <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton plain icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
            </>
          }
        >
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.shrink]}>{children}</View>
          )}
          {footer ? (
            <Column gap={space.sm} style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </SheetPanel>
        {above}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  top: {
    alignItems: 'flex-start',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    paddingTop: space.xs,
  },
  title: { flex: 1, paddingVertical: 10 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  shrink: { flexShrink: 1 },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
