import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useTranslator } from '../state/preferences.ts';
import { hideToast, toastState } from '../state/toast.ts';
import { Text } from './text.tsx';
import { CONTROL_RADIUS } from './theme.ts';

/** Clears a screen's main action and the tab bar beneath it. */
const BOTTOM_CLEARANCE = 140;

export function ToastHost() {
  const { translate } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  const { toast, shownCount } = useSnapshot(toastState);
  if (!toast) return null;
  return (
    <Snackbar
      key={shownCount}
      visible
      duration={5000}
      onDismiss={hideToast}
      action={toast.onOpen && { label: translate('common.open'), onPress: toast.onOpen }}
      wrapperStyle={[styles.wrapper, { bottom: bottom + BOTTOM_CLEARANCE }]}
      style={styles.toast}
    >
      <Text color="background">{toast.text}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 480, alignSelf: 'center', paddingBottom: 0 },
  toast: { borderRadius: CONTROL_RADIUS },
});
