import type { Refusal } from '@vanity/core/rules/refusal';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedQueryState } from '../api/queries.ts';
import { useTranslator } from '../state/preferences.ts';
import { Button } from './button.tsx';
import { Icon, type IconName } from './icon.tsx';
import { Card, Column } from './layout.tsx';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const palette = usePalette();
  return (
    <Column style={styles.empty}>
      <View style={[styles.emptyIcon, { backgroundColor: palette.accentBackground }]}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      {message ? (
        <Text color="quiet" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

function Skeleton() {
  const { quietBackground: backgroundColor } = usePalette();
  const { translate } = useTranslator();
  return (
    <Column role="progressbar" aria-label={translate('common.loading')}>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View style={[styles.skeletonBlock, { backgroundColor }]} />
          <View style={[styles.skeletonLine, { backgroundColor }]} />
        </Card>
      ))}
    </Column>
  );
}

/** Shows the loading, offline or failed state of a query that has no data. */
export function QueryFallback({
  query: { refusal, refetch },
}: {
  query: { refusal: Refusal | null; refetch: () => Promise<unknown> };
}) {
  const { translate, describeRefusal } = useTranslator();
  if (!refusal) return <Skeleton />;
  return (
    <EmptyState
      icon={refusal.code === 'network_error' ? 'offline' : 'alert'}
      title={translate(refusal.code === 'not_found' ? 'common.notFound' : 'common.loadFailed')}
      message={describeRefusal(refusal)}
    >
      <Button label={translate('common.retry')} onPress={() => void refetch()} />
    </EmptyState>
  );
}

/** Stands where a list's next page will appear, and offers a retry if that page failed to load. */
export function NextPageIndicator({
  query: { hasMore, refusal, loadMore },
}: {
  query: Partial<PagedQueryState<unknown>>;
}) {
  const { primary } = usePalette();
  const { translate } = useTranslator();
  return (
    <View style={styles.nextPage}>
      {hasMore && !refusal && (
        <ActivityIndicator color={primary} aria-label={translate('common.loading')} />
      )}
      {hasMore && refusal && (
        <Button kind="link" label={translate('common.loadMore')} onPress={() => loadMore?.()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nextPage: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  empty: { alignSelf: 'center', width: '100%', maxWidth: 340, paddingVertical: 40 },
  emptyIcon: { alignSelf: 'center', padding: 18, borderRadius: 40 },
  skeletonBlock: { height: 64, borderRadius: 10 },
  skeletonLine: { height: 18, width: '45%', borderRadius: 6 },
});
