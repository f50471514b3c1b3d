import { defineRoute } from '../../define.ts';
import { storePhoto } from '../../steps/photos.ts';

export default defineRoute(
  'POST /v1/ownership/certificates',
  async (context, { user, body, idempotency }) => ({
    id: await storePhoto(
      context,
      { ownerId: user.id, kind: 'certificate', content: body.content },
      idempotency,
    ),
  }),
);
