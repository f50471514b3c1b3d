import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { PhotoStore } from '@vanity/server/ports';
import { SERVICE_TIMEOUT_MS } from '../network.ts';

export interface S3Options {
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** The address of an S3-compatible service other than Amazon's. */
  endpoint?: string;
}

export function createS3PhotoStore(options: S3Options): PhotoStore {
  const { bucket, region, accessKeyId, secretAccessKey, endpoint } = options;
  const s3 = new S3({
    region,
    endpoint,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: endpoint !== undefined,
    // Not every S3-compatible service accepts the checksum headers that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: SERVICE_TIMEOUT_MS, socketTimeout: SERVICE_TIMEOUT_MS },
  });
  const getLocation = (id: string) => ({ Bucket: bucket, Key: `${id}.jpg` });
  return {
    async savePhoto(id, content) {
      await s3.putObject({ ...getLocation(id), Body: content, ContentType: 'image/jpeg' });
    },
    async readPhoto(id) {
      try {
        const { Body } = await s3.getObject(getLocation(id));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async deletePhoto(id) {
      await s3.deleteObject(getLocation(id));
    },
  };
}
