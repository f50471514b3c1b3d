import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  Platform,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { probeServer } from '../api/background-sync.ts';
import { useAppNavigation, useGoBack } from '../navigation/routes.ts';
import { connection } from '../state/connection.ts';
import { useTranslator } from '../state/preferences.ts';
import { Button, IconButton } from './button.tsx';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { GAP, GRID_WIDTH, READING_WIDTH, SCREEN_PADDING, usePalette } from './theme.ts';

interface Props {
  title: string;
  children: ReactNode;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Uses the wider column that grids need. */
  isWide?: boolean;
  /** The child is a list that scrolls by itself. */
  hasList?: boolean;
  /** Replaces the title in the header. */
  headerContent?: ReactNode;
  headerActions?: ReactNode;
  /** Stays visible between the header and the scrolling content. */
  toolbar?: ReactNode;
  /** Stays visible at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function getColumnStyle(isWide = false) {
  return {
    width: '100%',
    maxWidth: isWide ? GRID_WIDTH : READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  } as const;
}

function ConnectionBanner() {
  const palette = usePalette();
  const { translate } = useTranslator();
  const { isOnline, isServerReachable } = useSnapshot(connection);
  if (isOnline && isServerReachable) return null;
  return (
    <Row style={[styles.banner, { backgroundColor: palette.accentBackground }]}>
      <Icon name="offline" size={16} color="accent" />
      <Text variant="label" color="accent" role="alert">
        {translate(isOnline ? 'common.serverUnreachable' : 'common.offline')}
      </Text>
      {isOnline && <Button kind="link" label={translate('common.retry')} onPress={probeServer} />}
    </Row>
  );
}

export function Screen({
  title,
  children,
  isTab,
  isWide,
  hasList,
  headerContent,
  headerActions,
  toolbar,
  footer,
  refreshControl,
}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  // A browser keeps inactive tabs in the page, where the keyboard could still reach them.
  const inertProps = { inert: !useIsFocused() && Platform.OS === 'web' };
  const column = getColumnStyle(isWide);
  const bottomInset = isTab ? 0 : insets.bottom;
  const footerPadding = Math.max(GAP, bottomInset);

  return (
    <KeyboardAvoidingView
      {...inertProps}
      behavior="padding"
      // The keyboard covers the bottom inset, so only GAP remains above it.
      keyboardVerticalOffset={GAP - footerPadding}
      style={[styles.screen, { backgroundColor: palette.background, paddingTop: insets.top }]}
    >
      <ConnectionBanner />
      <Row
        gap={0}
        style={[
          column,
          styles.header,
          !isTab && styles.headerWithBack,
          Boolean(headerActions) && styles.headerWithActions,
        ]}
      >
        {!isTab && <IconButton icon="back" label={translate('common.back')} onPress={goBack} />}
        {headerContent ?? (
          <Text fills variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {headerActions}
      </Row>
      {toolbar && (
        <Column gap={8} style={[column, styles.toolbar]}>
          {toolbar}
        </Column>
      )}
      {hasList ? (
        <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: 24 + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: palette.surface,
              borderColor: palette.line,
              paddingBottom: footerPadding,
            },
          ]}
        >
          <Column gap={8} style={getColumnStyle()}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { minHeight: 36, justifyContent: 'center', paddingHorizontal: SCREEN_PADDING },
  header: { minHeight: 60, paddingVertical: 8 },
  headerWithBack: { paddingStart: 4 },
  headerWithActions: { paddingEnd: 6 },
  toolbar: { paddingBottom: 8 },
  content: { gap: GAP },
  footer: { borderTopWidth: 1, paddingTop: GAP },
});
