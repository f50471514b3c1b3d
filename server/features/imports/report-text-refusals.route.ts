import { defineRoute } from '../../define.ts';
import { reportRefusedRows } from './report-refused-rows.ts';

export default defineRoute('POST /v1/imports/text/report', (context, request) =>
  reportRefusedRows(context, request, Buffer.from(request.body.text)),
);
