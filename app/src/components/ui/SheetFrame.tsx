import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Icon';
import { Column, Row } from './Layout';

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

function Rising({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(120));
  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return (
    <Animated.View
      style={[
        styles.sheet,
        {
          marginTop: top + space.section,
          paddingBottom: bottom + space.sm,
          transform: [{ translateY: offset }],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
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
        <Rising>
          <View style={styles.handle} />
          <Row style={styles.top}>
            <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton plain icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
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
        </Rising>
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
  top: { paddingLeft: space.gutter, paddingRight: space.xs, paddingTop: space.xs },
  title: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  shrink: { flexShrink: 1 },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
