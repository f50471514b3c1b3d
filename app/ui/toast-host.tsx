import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useTranslator } from '../state/preferences.ts';
import { hideToast, toastState } from '../state/toast.ts';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTROL_RADIUS, SCREEN_PADDING, TOUCH_TARGET, usePalette } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

const TOAST_DURATION_MS = 5000;
/** Clears a screen's main action and the tab bar beneath it. */
const BOTTOM_CLEARANCE = 148;

/** Touches pass through a toast, except on its button, so it never blocks a last-second bid. */
export function ToastHost() {
  const palette = usePalette();
  const { translate } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  const { toast } = useSnapshot(toastState);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function openSubject() {
    hideToast();
    toast?.onOpen?.();
  }

  // The overlay stays mounted, because it ignores a keyboard that opened before it mounted.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {toast && (
        <View style={[styles.wrapper, { marginBottom: bottom + BOTTOM_CLEARANCE }]}>
          <Row gap={0} style={[styles.toast, { backgroundColor: palette.text }]}>
            <View role="alert" style={styles.message}>
              <Text color="background">{toast.text}</Text>
            </View>
            {toast.onOpen && (
              <TouchableRipple role="button" onPress={openSubject} style={styles.button}>
                <Text variant="strong" color="background">
                  {translate('common.open')}
                </Text>
              </TouchableRipple>
            )}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wrapper: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  toast: { borderRadius: CONTROL_RADIUS, pointerEvents: 'box-none' },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12, pointerEvents: 'none' },
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 16 },
});
