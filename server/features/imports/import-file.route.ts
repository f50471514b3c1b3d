import { defineRoute } from '../../define.ts';
import { importListings } from './import-listings.ts';

export default defineRoute('POST /v1/imports', (context, request) =>
  importListings(context, request, request.body.content),
);
