import { defineRoute } from '../../define.ts';
import { storePhoto } from '../../steps/photos.ts';

export default defineRoute('POST /v1/ownership/certificates', async (context, { user, body }) => ({
  id: await storePhoto(context, user.id, 'certificate', body.content),
}));
