import { defineRoute } from '../../define.ts';
import { storePhoto } from '../../steps/photos.ts';
import { getSignedPhotoUrl } from '../../views/photos.ts';

export default defineRoute('POST /v1/photos', async (context, { user, body, idempotency }) => {
  const id = await storePhoto(
    context,
    { ownerId: user.id, kind: 'listing', content: body.content },
    idempotency,
  );
  return { id, url: getSignedPhotoUrl(context, id) };
});
