import type { ReactNode } from 'react';
import type { PagedQueryState } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/layout.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { EmptyState } from '../../ui/states.tsx';

const MIN_CARD_WIDTH = 340;

interface Props<Item> {
  query: PagedQueryState<Item>;
  renderContent: (item: Item) => ReactNode;
  header?: ReactNode;
}

export function QueueList<Item extends { id: string }>({
  query,
  renderContent,
  header,
}: Props<Item>) {
  const { translate } = useTranslator();
  return (
    <PagedList
      query={query}
      header={header}
      minColumnWidth={MIN_CARD_WIDTH}
      getKey={getItemId}
      // The key stops a recycled row from applying an open prompt to another case.
      renderItem={(item) => (
        <Card key={item.id} testID="queue-item">
          {renderContent(item)}
        </Card>
      )}
      empty={
        <EmptyState icon="check" title={translate('moderation.emptyQueue')}>
          <Button label={translate('moderation.checkAgain')} onPress={() => void query.refetch()} />
        </EmptyState>
      }
    />
  );
}
