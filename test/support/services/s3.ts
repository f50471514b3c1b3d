import { startLocalService } from './local-service.ts';

export const S3_ACCOUNT = {
  bucket: 'photos',
  region: 'me-central-1',
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
};

export function createS3Error(status, code) {
  return { status, body: `<Error><Code>${code}</Code><Message>${code}</Message></Error>` };
}

/** Implements PutObject, GetObject and DeleteObject. It does not verify signatures. */
export function startS3Service() {
  const objects = new Map();
  return startLocalService(({ method, path, headers, body }) => {
    if (!headers.authorization?.includes(`Credential=${S3_ACCOUNT.accessKeyId}/`))
      return createS3Error(403, 'InvalidAccessKeyId');
    if (!path.startsWith(`/${S3_ACCOUNT.bucket}/`)) return createS3Error(404, 'NoSuchBucket');
    if (method === 'GET')
      return objects.has(path) ? { body: objects.get(path) } : createS3Error(404, 'NoSuchKey');
    if (method === 'PUT') objects.set(path, body);
    else objects.delete(path);
    return { status: method === 'PUT' ? 200 : 204 };
  });
}
