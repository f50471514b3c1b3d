import { readdir } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { DAY_MS, HOUR_MS } from '@vanity/core/rules/time';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { getRefusal } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  createFileForm,
  createImage,
  editListing,
  submitDecision,
  uploadPhoto,
} from '../support/user-actions.ts';

const marketplace = setUpMarketplace();
let seller;

beforeEach(async () => {
  seller = await marketplace.createUser();
});

function uploadFile(content) {
  return seller.call('POST /v1/photos', { body: createFileForm(content) });
}

/** Uploads `image` and returns the file that the server then serves. */
async function roundTripImage(image) {
  const { url } = await uploadFile(await image.toBuffer());
  return sharp(await (await fetch(url)).bytes());
}

async function getHttpStatus(url) {
  return (await fetch(url)).status;
}

async function isStored(photo) {
  return (await readdir(marketplace.photoDirectory)).some((name) => name.includes(photo.id));
}

/** Returns a small PNG whose IHDR chunk declares other dimensions. */
async function createPngWithHeader(width, height) {
  const png = await createImage().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function createTruncatedJpeg() {
  const jpeg = await createImage(800, 800).jpeg().toBuffer();
  return jpeg.subarray(0, jpeg.length / 2);
}

describe('processing', () => {
  test('the EXIF orientation is applied to the pixels', async () => {
    const redThenBlue = createImage(20, 20, 'red').extend({ right: 20, background: 'blue' });

    const stored = await roundTripImage(redThenBlue.withMetadata({ orientation: 6 }).jpeg());

    const { data, info } = await stored.raw().toBuffer({ resolveWithObject: true });
    const [topLeftRed, , topLeftBlue] = data;
    expect(info).toMatchObject({ width: 20, height: 40 });
    expect(topLeftRed).toBeGreaterThan(topLeftBlue);
  });

  test('a large photo is resized to 1600 pixels with its aspect ratio', async () => {
    const stored = await roundTripImage(createImage(3200, 1600).jpeg());

    expect(await stored.metadata()).toMatchObject({ width: 1600, height: 800 });
  });

  test('location, camera and colour profile metadata are removed', async () => {
    const exif = { IFD0: { Make: 'Test camera' }, IFD3: { GPSLatitude: '25/1 12/1 0/1' } };
    const xmp = '<x:xmpmeta xmlns:x="adobe:ns:meta/"/>';

    const stored = await roundTripImage(
      createImage().withExif(exif).withXmp(xmp).withIccProfile('p3').jpeg(),
    );

    const metadata = await stored.metadata();
    expect(['exif', 'xmp', 'icc'].filter((key) => key in metadata)).toEqual([]);
  });

  test.each(['png', 'webp', 'gif', 'tiff', 'avif'])(
    'a %s file is stored as JPEG',
    async (format) => {
      const stored = await roundTripImage(createImage().toFormat(format));

      expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
    },
  );

  test.each([
    ['a text file', 'not_a_photo', () => 'number,price'],
    ['an empty file', 'not_a_photo', () => ''],
    [
      'an SVG document',
      'not_a_photo',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    ['a truncated JPEG', 'not_a_photo', createTruncatedJpeg],
    [
      'an image over 100 megapixels',
      'photo_too_many_pixels',
      () => createPngWithHeader(10_001, 10_000),
    ],
    ['a file over 20 MB', 'file_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
  ])('%s is refused with %s', async (_name, code, createContent) => {
    expect(await getRefusal(uploadFile(await createContent()))).toMatchObject({
      code,
      field: 'file',
    });
  });

  test('a request without a file is refused', async () => {
    expect(await getRefusal(seller.call('POST /v1/photos', { body: {} }))).toMatchObject({
      code: 'file_required',
    });
  });
});

describe('access', () => {
  test('anyone can open the photos of a published listing, in the given order', async () => {
    const photos = [(await uploadPhoto(seller)).id, (await uploadPhoto(seller)).id].toReversed();

    const { photoUrls } = await marketplace.publishListing(seller, { photos });

    expect(photoUrls).toEqual(photos.map((id) => `${marketplace.url}/v1/photos/${id}`));
    expect(await Promise.all(photoUrls.map(getHttpStatus))).toEqual([200, 200]);
  });

  test('the photo of a draft opens only through its signed URL', async () => {
    const { id } = await uploadPhoto(seller);

    const { photoUrls } = await marketplace.publishListing(seller, {
      photos: [id],
      publish: false,
    });

    expect(await getHttpStatus(photoUrls[0])).toBe(200);
    expect(await getHttpStatus(`${marketplace.url}/v1/photos/${id}`)).toBe(404);
  });

  test('a signature is valid for one photo only', async () => {
    const [first, second] = [await uploadPhoto(seller), await uploadPhoto(seller)];

    expect(await getHttpStatus(first.url.replace(first.id, second.id))).toBe(404);
  });

  test('a signed URL expires', async () => {
    const { url } = await uploadPhoto(seller);

    await marketplace.clock.advance(2 * HOUR_MS);

    expect(await getHttpStatus(url)).toBe(404);
  });

  test('hiding a listing closes its public photo URL', async () => {
    const listing = await marketplace.publishListing(seller, {
      photos: [(await uploadPhoto(seller)).id],
    });

    await submitDecision(await marketplace.createModerator(), 'listings/:id/hide', listing);

    expect(await getHttpStatus(listing.photoUrls[0])).toBe(404);
  });

  test('another user’s photo cannot be attached', async () => {
    const { id } = await uploadPhoto(await marketplace.createUser());

    expect(await getRefusal(marketplace.publishListing(seller, { photos: [id] }))).toMatchObject({
      code: 'photo_unavailable',
    });
  });
});

describe('deletion', () => {
  test('an edit deletes only the photo that it removes', async () => {
    const [kept, removed] = [await uploadPhoto(seller), await uploadPhoto(seller)];
    const listing = await marketplace.publishListing(seller, { photos: [kept.id, removed.id] });

    await editListing(seller, listing, { photos: [kept.id] });
    await marketplace.runDueJobs();

    expect([await isStored(kept), await isStored(removed)]).toEqual([true, false]);
  });

  test('deleting a draft deletes its photo', async () => {
    const photo = await uploadPhoto(seller);
    const { id } = await marketplace.publishListing(seller, { photos: [photo.id], publish: false });

    await seller.call('DELETE /v1/listings/:id', { id });
    await marketplace.runDueJobs();

    expect(await isStored(photo)).toBe(false);
  });

  test('only an unattached photo is deleted after 30 days', async () => {
    const [attached, unattached] = [await uploadPhoto(seller), await uploadPhoto(seller)];
    await marketplace.publishListing(seller, { photos: [attached.id], publish: false });

    await marketplace.advanceClock(30 * DAY_MS);

    expect([await isStored(attached), await isStored(unattached)]).toEqual([true, false]);
  });
});
