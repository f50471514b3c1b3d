import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../state/preferences.ts';
import { IconButton } from './button.tsx';
import { DirectionView } from './direction.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { GAP, READING_WIDTH, SCREEN_PADDING, usePalette } from './theme.ts';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Shown beside the title. */
  headerDetail?: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet on phones and a centred dialog on wide screens. It is open while mounted. */
export function Sheet({ title, onClose, children, headerDetail, footer }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { translate, isRightToLeft } = useTranslator();
  const isWide = useWindowDimensions().width > READING_WIDTH;
  const [isPresented, setIsPresented] = useState(false);
  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS cannot present or dismiss another modal during this one's dismissal animation.
      animationType={Platform.OS === 'ios' && isPresented ? 'none' : 'fade'}
      onShow={() => setIsPresented(true)}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.overlay,
          isWide && styles.wideOverlay,
          { backgroundColor: palette.scrim, paddingTop: insets.top + SCREEN_PADDING },
        ]}
      >
        <DirectionView
          direction={isRightToLeft ? 'rtl' : 'ltr'}
          style={[
            styles.sheet,
            isWide && styles.wideSheet,
            { backgroundColor: palette.background, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text fills variant="heading" role="heading">
              {title}
            </Text>
            {headerDetail}
            <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Row gap={10} style={styles.footer}>
              {footer}
            </Row>
          )}
        </DirectionView>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideOverlay: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  wideSheet: { maxWidth: 520, borderRadius: 24, marginBottom: SCREEN_PADDING },
  header: { paddingStart: SCREEN_PADDING, paddingEnd: 6, paddingTop: 8 },
  content: { gap: GAP, padding: SCREEN_PADDING, paddingTop: 4 },
  footer: { padding: SCREEN_PADDING, paddingTop: 4 },
});
