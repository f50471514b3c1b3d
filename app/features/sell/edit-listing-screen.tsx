import type { Listing } from '@vanity/core/api/listings';
import { groupDigits } from '@vanity/core/locales/format';
import { checkCanEdit } from '@vanity/core/rules/listings';
import { useEffect, useState } from 'react';
import { proxy, subscribe } from 'valtio';
import { useApiQuery } from '../../api/queries.ts';
import type { UserScreenProps } from '../../navigation/routes.ts';
import { createEmptyDraft, localDrafts, type ListingDraft } from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../../ui/states.tsx';
import { ListingEditor } from './listing-editor.tsx';

function toDraft(listing: Listing): ListingDraft {
  const empty = createEmptyDraft();
  return {
    ...empty,
    listingId: listing.id,
    type: listing.type,
    region: listing.region ?? empty.region,
    plateCode: listing.plateCode ?? '',
    value: listing.value,
    saleMode: listing.saleMode,
    price: groupDigits(listing.price ?? ''),
    startBid: groupDigits(listing.startBid ?? ''),
    reserve: groupDigits(listing.reserve ?? ''),
    minIncrement: groupDigits(listing.minIncrement ?? ''),
    auctionEnd: (listing.status !== 'expired' && listing.endsAt) || empty.auctionEnd,
    description: listing.description,
    photos: listing.photos.map((id, index) => ({ id, source: listing.photoUrls[index] ?? '' })),
  };
}

function storeEdit(listingId: string, draft: ListingDraft | null): void {
  if (draft) localDrafts.edits[listingId] = draft;
  else delete localDrafts.edits[listingId];
}

function StoredListingEditor({ listing, onFinish }: { listing: Listing; onFinish: () => void }) {
  const { id } = listing;
  const [state, setState] = useState(() => ({
    version: listing.version,
    draft: localDrafts.edits[id] ?? proxy(toDraft(listing)),
  }));
  const { draft } = state;
  // Until the seller changes something, the form follows the listing as newer versions arrive.
  if (state.version !== listing.version && !localDrafts.edits[id])
    setState({ version: listing.version, draft: proxy(toDraft(listing)) });
  useEffect(() => subscribe(draft, () => storeEdit(id, draft), true), [id, draft]);
  return (
    <ListingEditor
      storedDraft={draft}
      listing={listing}
      onFinish={() => {
        storeEdit(id, null);
        onFinish();
      }}
    />
  );
}

export const EditListingScreen = withCurrentUser(
  'sell.editTitle',
  function EditListing({ route, navigation, user }: UserScreenProps<'EditListing'>) {
    const { translate } = useTranslator();
    const query = useApiQuery('GET /v1/listings/:id', { id: route.params.id });
    const listing = query.data;
    const refusal =
      listing &&
      (listing.sellerId === user.id ? checkCanEdit(listing) : { code: 'forbidden' as const });
    if (listing && !refusal)
      return <StoredListingEditor listing={listing} onFinish={() => navigation.goBack()} />;
    return (
      <Screen title={translate('sell.editTitle')}>
        <QueryFallback query={{ ...query, refusal: refusal ?? query.refusal }} />
      </Screen>
    );
  },
);
