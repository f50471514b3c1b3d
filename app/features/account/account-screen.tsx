import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSnapshot } from 'valtio';
import { refreshCurrentUser, signOut } from '../../api/auth.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { localDrafts } from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useCurrentUser, type CurrentUser } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { Menu, MenuRow } from '../../ui/menu-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SignInPrompt } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SellerSummary } from '../../ui/seller-summary.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

function SignOutButton() {
  const { translate } = useTranslator();
  const { queue, newListing } = useSnapshot(localDrafts);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsyncedDrafts = queue.length > 0 || newListing.value !== '';
  const label = translate('account.signOut');
  return (
    <>
      <Button
        label={label}
        onPress={() => (hasUnsyncedDrafts ? setIsConfirming(true) : void signOut())}
      />
      {isConfirming && (
        <Sheet
          title={label}
          onClose={() => setIsConfirming(false)}
          footer={<Button grow={1} kind="danger" label={label} onPress={() => void signOut()} />}
        >
          <Text>{translate('account.signOutMessage')}</Text>
        </Sheet>
      )}
    </>
  );
}

function AccountMenu({ user }: { user: CurrentUser }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  // The role, status and rating can change at any time. A failure keeps the stored account.
  useFocusEffect(useCallback(() => void refreshCurrentUser().catch(() => {}), []));
  return (
    <>
      <Card onPress={() => navigation.navigate('Profile', { id: user.id })}>
        <Row>
          <SellerSummary profile={user} />
          <Icon name="forward" size={18} color="quiet" />
        </Row>
      </Card>
      {user.status === 'suspended' && (
        <Notice tone="urgent" icon="alert" text={translate('refusal.account_suspended')} />
      )}
      {user.isBuyingRestricted && (
        <Notice tone="urgent" icon="alert" text={translate('refusal.buying_restricted')} />
      )}
      <Menu>
        <MenuRow
          icon="bid"
          label={translate('auction.myBids')}
          onPress={() => navigation.navigate('MyBids')}
        />
        <MenuRow
          icon="order"
          label={translate('order.myOrders')}
          onPress={() => navigation.navigate('Orders')}
        />
        <MenuRow
          icon="heart"
          label={translate('search.wishlist')}
          onPress={() => navigation.navigate('Wishlist')}
        />
      </Menu>
      <Menu>
        <MenuRow
          icon="listing"
          label={translate('stock.title')}
          onPress={() => navigation.navigate('MyListings')}
        />
        <MenuRow
          icon="spreadsheet"
          label={translate('stock.importTitle')}
          onPress={() => navigation.navigate('Import')}
        />
        <MenuRow
          icon="wallet"
          label={translate('earnings.title')}
          onPress={() => navigation.navigate('Earnings')}
        />
      </Menu>
    </>
  );
}

export function AccountScreen() {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <Screen isTab title={translate('common.accountTab')}>
      {user ? <AccountMenu user={user} /> : <SignInPrompt />}
      <Menu>
        {user?.role === 'moderator' && (
          <MenuRow
            icon="moderation"
            label={translate('moderation.title')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <MenuRow
          icon="chart"
          label={translate('priceGuide.title')}
          onPress={() => navigation.navigate('PriceGuide')}
        />
        <MenuRow
          icon="settings"
          label={translate('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Menu>
      {user && <SignOutButton />}
    </Screen>
  );
}
