import { uuidInput } from '@vanity/core/api/definition';
import { SHARE_IMAGE_SIZE } from '@vanity/core/api/sharing';
import { linkPreviewTexts } from '@vanity/core/locales/link-previews';
import type { Translator } from '@vanity/core/locales/translator';
import escapeHtml from 'escape-html';
import type { Context } from '../context.ts';
import { findSharedListing } from './shared-listing.ts';

interface PageRequest {
  page: string;
  relativePath: string;
  translator: Translator;
}

async function loadListingTags(
  context: Context,
  { relativePath, translator }: PageRequest,
): Promise<Record<string, string>> {
  const { data: listingId } = uuidInput.safeParse(/^listings\/([^/]+)\/?$/.exec(relativePath)?.[1]);
  const listing = listingId && (await findSharedListing(context, listingId));
  if (!listing) return {};

  const { publicUrl } = context.settings;
  const { number, caption, price } = listing;
  const typeName = translator.translate(`number.${number.type}`);
  const title = `${translator.describeNumber(number)} · ${typeName}`;
  const captionText = linkPreviewTexts[caption][translator.locale];
  const description =
    price === null ? captionText : `${captionText}: ${translator.formatMoney(price)}`;
  // Chat apps cache an image by its URL, so the URL changes whenever the image does.
  const imageUrl = `${publicUrl}/v1/listings/${listingId}/share.png?v=${caption}${price ?? ''}`;
  return {
    'og:url': `${publicUrl}/listings/${listingId}`,
    'og:title': title,
    'og:description': description,
    'og:image': imageUrl,
    'og:image:type': 'image/png',
    'og:image:width': String(SHARE_IMAGE_SIZE.width),
    'og:image:height': String(SHARE_IMAGE_SIZE.height),
    'og:image:alt': title,
    'twitter:card': 'summary_large_image',
    'twitter:title': title,
    'twitter:description': description,
    'twitter:image': imageUrl,
  };
}

function renderMetaTag([key, content]: [string, string]): string {
  const keyAttribute = key.startsWith('og:') ? 'property' : 'name';
  return `<meta ${keyAttribute}="${key}" content="${escapeHtml(content)}">`;
}

/** Returns the browser app's page with the metadata that link previews read. */
export async function addLinkPreview(context: Context, request: PageRequest): Promise<string> {
  const { page, translator } = request;
  const appName = translator.translate('number.appName');
  const tags = {
    'og:type': 'website',
    'og:site_name': appName,
    'og:title': appName,
    'og:description': linkPreviewTexts.tagline[translator.locale],
    ...(await loadListingTags(context, request)),
  };
  return page.replace(
    '</head>',
    () => `${Object.entries(tags).map(renderMetaTag).join('')}</head>`,
  );
}
