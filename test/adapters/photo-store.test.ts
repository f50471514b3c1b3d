import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDirectoryPhotoStore } from '@vanity/entry-server/adapters/directory-photo-store';
import { createS3PhotoStore } from '@vanity/entry-server/adapters/s3-photo-store';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createS3Error, S3_ACCOUNT, startS3Service } from '../support/services/s3.ts';

const PHOTO_ID = randomUUID();
const CONTENT = randomBytes(300_000);

async function startDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'vanity-photo-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return { store: createDirectoryPhotoStore(path.join(directory, 'photos')) };
}

async function startS3(options = {}) {
  const service = await startS3Service();
  const store = createS3PhotoStore({ ...S3_ACCOUNT, ...options, endpoint: service.url });
  return { ...service, store };
}

describe.each([
  ['a directory', startDirectory],
  ['S3', startS3],
])('PhotoStore contract: %s', (_name, startProvider) => {
  test('a saved photo is read back unchanged', async () => {
    const { store } = await startProvider();
    await store.savePhoto(PHOTO_ID, CONTENT);
    await store.savePhoto(randomUUID(), Buffer.from('another photo'));

    expect(CONTENT.equals(await store.readPhoto(PHOTO_ID))).toBe(true);
  });

  test('a deleted photo reads as null', async () => {
    const { store } = await startProvider();
    await store.savePhoto(PHOTO_ID, CONTENT);

    await store.deletePhoto(PHOTO_ID);

    expect(await store.readPhoto(PHOTO_ID)).toBeNull();
  });

  test('deleting a missing photo succeeds', async () => {
    const { store } = await startProvider();

    await expect(store.deletePhoto(PHOTO_ID)).resolves.toBeUndefined();
  });
});

describe('S3', () => {
  test.each([
    ['throttled', createS3Error(503, 'SlowDown')],
    ['disconnected', 'disconnect'],
  ])('a %s upload is retried', async (_name, firstReply) => {
    const { store, overrides } = await startS3();
    overrides.push(() => firstReply);

    await store.savePhoto(PHOTO_ID, CONTENT);

    expect(CONTENT.equals(await store.readPhoto(PHOTO_ID))).toBe(true);
  });

  test.each([
    ['NoSuchBucket', { bucket: 'missing' }],
    ['InvalidAccessKeyId', { accessKeyId: 'wrong' }],
  ])('%s is an error, not a missing photo', async (code, options) => {
    const { store } = await startS3(options);

    await expect(store.readPhoto(PHOTO_ID)).rejects.toThrow(code);
  });
});
