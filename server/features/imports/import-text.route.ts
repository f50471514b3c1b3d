import { defineRoute } from '../../define.ts';
import { importListings } from './import-listings.ts';

export default defineRoute('POST /v1/imports/text', (context, request) =>
  importListings(context, request, Buffer.from(request.body.text)),
);
