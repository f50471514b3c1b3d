import { useSnapshot } from 'valtio';
import { createEmptyDraft, localDrafts } from '../../state/drafts.ts';
import { ListingEditor } from './listing-editor.tsx';

function startNewDraft() {
  localDrafts.newListing = createEmptyDraft();
}

export function SellScreen() {
  // Reading the snapshot renders this again when `newListing` is replaced.
  const { localId } = useSnapshot(localDrafts).newListing;
  return (
    <ListingEditor
      key={localId}
      storedDraft={localDrafts.newListing}
      listing={null}
      onFinish={startNewDraft}
    />
  );
}
