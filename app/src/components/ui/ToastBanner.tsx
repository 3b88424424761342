import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useClientState } from '../../redux/store';
import { toastHidden } from '../../redux/toast';
import { colors, radius, shadows, space, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { TONE_ICONS } from './Notice';

const SHOWN_MS = { success: 3500, info: 5000, danger: 7000 };
/** Clear of the tab bar and of a form's submit button. */
const LIFT = 96;

export function ToastBanner(): ReactElement | null {
  const toast = useClientState((state) => state.toast);
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <View role="alert" style={[styles.place, { bottom: bottom + LIFT }]}>
      <Row gap={10} style={[styles.toast, { backgroundColor: tones[toast.tone].solid }]}>
        <Icon
          name={TONE_ICONS[toast.tone] ?? 'information-circle-outline'}
          color={colors.onSolid}
        />
        <AppText variant="chip" tone="onSolid" style={styles.message}>
          {toast.message}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingVertical: space.md,
    paddingHorizontal: space.gutter,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
});
