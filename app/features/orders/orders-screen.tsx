import { usePagedQuery } from '../../api/queries.ts';
import { findOption, type UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { TabChips } from '../../ui/chip.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { OrderStatusTag } from './order-status-tag.tsx';

const ROLES = ['buyer', 'seller'] as const;

export const OrdersScreen = withCurrentUser(
  'order.myOrders',
  function Orders({ route, navigation, user }: UserScreenProps<'Orders'>) {
    const { translate, formatMoney, formatDate } = useTranslator();
    const role = findOption(ROLES, route.params?.role);
    const orders = usePagedQuery('GET /v1/orders', { query: { role } });
    const title = translate('order.myOrders');
    return (
      <Screen
        hasList
        title={title}
        toolbar={
          <TabChips
            label={title}
            options={['all', ...ROLES]}
            selected={role ?? 'all'}
            getLabel={(option) => translate(`order.role_${option}`)}
            onSelect={(option) => navigation.setParams({ role: option })}
          />
        }
      >
        <PagedList
          key={role}
          query={orders}
          getKey={getItemId}
          renderItem={(order) => (
            <Card onPress={() => navigation.navigate('Order', { id: order.id })}>
              <Row spreads wraps>
                <NumberPlate number={order.number} width={160} />
                <OrderStatusTag order={order} />
              </Row>
              <Row spreads wraps>
                <Text variant="heading">
                  {formatMoney(order.sellerId === user.id ? order.amount : order.total)}
                </Text>
                <Text variant="caption">
                  {translate(order.sellerId === user.id ? 'order.saleOn' : 'order.purchaseOn', {
                    date: formatDate(order.createdAt),
                  })}
                </Text>
              </Row>
            </Card>
          )}
          empty={
            <EmptyState
              icon="order"
              title={translate('order.noOrders')}
              message={translate('order.noOrdersMessage')}
            >
              <BrowseButton />
            </EmptyState>
          }
        />
      </Screen>
    );
  },
);
