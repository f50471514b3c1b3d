import { MAX_LISTING_PHOTOS } from '@vanity/core/rules/limits';
import { discardDraftFiles, type DraftPhoto } from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Photo } from '../../ui/photo.tsx';
import { PickPhotoButton } from '../../ui/pick-photo-button.tsx';

interface Props {
  photos: readonly DraftPhoto[];
  /** Receives a function of the stored photos, which an upload may have changed since this render. */
  updatePhotos: (update: (photos: readonly DraftPhoto[]) => DraftPhoto[]) => void;
}

export function PhotosField({ photos, updatePhotos }: Props) {
  const { translate } = useTranslator();
  function removePhoto(removedIndex: number) {
    discardDraftFiles(photos.slice(removedIndex, removedIndex + 1));
    updatePhotos((stored) => stored.filter((_, index) => index !== removedIndex));
  }
  return (
    <>
      {photos.length > 0 && (
        <Row wraps style={{ alignItems: 'flex-start' }}>
          {photos.map(({ source }, index) => (
            <Column key={typeof source === 'string' ? source : source.handle} gap={0}>
              <Photo
                source={source}
                label={translate('sell.photoLabel', { position: index + 1 })}
              />
              <Button
                kind="link"
                label={translate('common.remove')}
                onPress={() => removePhoto(index)}
              />
            </Column>
          ))}
        </Row>
      )}
      {photos.length < MAX_LISTING_PHOTOS && (
        <PickPhotoButton
          label={translate('sell.addPhotos', { maximum: MAX_LISTING_PHOTOS })}
          deniedMessage={translate('sell.photosDenied')}
          onPick={(source) => updatePhotos((stored) => [...stored, { id: null, source }])}
        />
      )}
    </>
  );
}
