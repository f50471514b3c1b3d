import type { QueryInput } from '@vanity/core/api/endpoints';
import type { ImportResult } from '@vanity/core/api/stock';
import { callApi, downloadFile, FILE_TRANSFER_TIMEOUT_MS } from '../../api/client.ts';
import type { LocalFile } from '../../device.ts';
import { getDevice } from '../../state/current-device.ts';

/** A picked file, or pasted rows. */
export type ImportSource = LocalFile | string;
export type ImportOptions = QueryInput<'POST /v1/imports'>;

const REPORT_FILE_NAME = 'refused-rows.xlsx';

export async function sendImport(
  source: ImportSource,
  query: ImportOptions,
): Promise<ImportResult> {
  const config = { timeout: FILE_TRANSFER_TIMEOUT_MS };
  if (typeof source === 'string')
    return callApi('POST /v1/imports/text', { query, body: { text: source } }, config);
  return callApi(
    'POST /v1/imports',
    { query, body: await getDevice().files.createUploadBody(source) },
    config,
  );
}

export async function downloadRefusedRows(
  source: ImportSource,
  query: ImportOptions,
): Promise<void> {
  if (typeof source === 'string')
    return downloadFile('POST /v1/imports/text/report', REPORT_FILE_NAME, {
      query,
      body: { text: source },
    });
  return downloadFile('POST /v1/imports/report', REPORT_FILE_NAME, {
    query,
    body: await getDevice().files.createUploadBody(source),
  });
}
