import { HOUR_MS } from '@vanity/core/rules/time';
import type { Context } from '../context.ts';
import { createKeyedHash } from '../signing.ts';

export function getPublicPhotoUrl({ settings }: Context, photoId: string): string {
  return `${settings.publicUrl}/v1/photos/${photoId}`;
}

export function signPhoto(context: Context, photoId: string, expires: number): string {
  return createKeyedHash(context, 'photo', photoId, expires);
}

/** The URL lasts one to two hours. It changes only on the hour, so clients can cache the photo. */
export function getSignedPhotoUrl(context: Context, photoId: string): string {
  const expires = (Math.floor(Date.parse(context.getNow()) / HOUR_MS) + 2) * HOUR_MS;
  return `${getPublicPhotoUrl(context, photoId)}?expires=${expires}&signature=${signPhoto(context, photoId, expires)}`;
}
