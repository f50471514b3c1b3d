import { defineRoute } from '../../define.ts';
import { reportRefusedRows } from './report-refused-rows.ts';

export default defineRoute('POST /v1/imports/report', (context, request) =>
  reportRefusedRows(context, request, request.body.content),
);
