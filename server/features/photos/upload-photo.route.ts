import { defineRoute } from '../../define.ts';
import { storePhoto } from '../../steps/photos.ts';
import { getSignedPhotoUrl } from '../../views/photos.ts';

export default defineRoute('POST /v1/photos', async (context, { user, body }) => {
  const id = await storePhoto(context, user.id, 'listing', body.content);
  return { id, url: getSignedPhotoUrl(context, id) };
});
