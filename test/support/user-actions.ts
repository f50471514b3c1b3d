import sharp from 'sharp';
import { PASSWORD } from './marketplace.ts';

export const ARABIC_REQUEST = { headers: { 'Accept-Language': 'ar' } };

let nextSubscriberNumber = 2_000_001;

/** Returns a UAE mobile number that no earlier call has returned. */
export function generatePhone() {
  return `050${nextSubscriberNumber++}`;
}

export async function signIn(marketplace, { email }, password = PASSWORD) {
  const body = { email, password };
  return marketplace.connectUser(await marketplace.guest.call('POST /v1/auth/sign-in', { body }));
}

export async function requestSignInCode(marketplace, phone) {
  await marketplace.guest.call('POST /v1/auth/request-code', { body: { phone } });
  return marketplace.codeSender.findLastCode(phone);
}

export async function signInByPhone(marketplace, phone) {
  const code = await requestSignInCode(marketplace, phone);
  const body = { phone, code, displayName: 'Test user' };
  return marketplace.connectUser(
    await marketplace.guest.call('POST /v1/auth/verify-code', { body }),
  );
}

export async function addPhone(marketplace, user, phone = generatePhone()) {
  await user.call('POST /v1/me/phone/request-code', { body: { phone } });
  const code = await marketplace.codeSender.findLastCode(phone);
  return user.call('PUT /v1/me/phone', { body: { phone, code } });
}

export async function addEmail(marketplace, user, { email, password }) {
  await user.call('POST /v1/me/email/request-code', { body: { email } });
  const code = await marketplace.codeSender.findLastCode(email);
  return user.call('PUT /v1/me/email', { body: { email, code, password } });
}

export function updateSettings(user, body) {
  return user.call('PATCH /v1/me', { body });
}

export function getProfile(viewer, user) {
  return viewer.call('GET /v1/users/:id', { id: user.id });
}

export function editListing(seller, listing, body) {
  return seller.call('PATCH /v1/listings/:id', { id: listing.id, body });
}

export function openConversation(buyer, listing) {
  return buyer.call('POST /v1/listings/:id/conversation', { id: listing.id });
}

export function sendMessage(sender, conversation, body) {
  return sender.call('POST /v1/conversations/:id/messages', { id: conversation.id, body });
}

export async function sendOffer(buyer, conversation, offerAmount = '5000') {
  return (await sendMessage(buyer, conversation, { offerAmount })).offer;
}

/** Returns a conversation's messages, oldest first. */
export async function listMessages(participant, { id }) {
  const query = { limit: 100 };
  const { items } = await participant.call('GET /v1/conversations/:id/messages', { id, query });
  return items.toReversed();
}

/** Creates a seller, a buyer, a listing from `publish`, and their empty conversation. */
export async function createChat(marketplace, publish = marketplace.publishListing) {
  const [seller, buyer] = await Promise.all([
    marketplace.createUser('Test seller'),
    marketplace.createUser('Test buyer'),
  ]);
  const listing = await publish(seller);
  return { seller, buyer, listing, conversation: await openConversation(buyer, listing) };
}

/** `path` is the part after `/v1/moderation/`, such as `listings/:id/hide`. */
export function submitDecision(moderator, path, target, reason = 'Test reason') {
  return moderator.call(`POST /v1/moderation/${path}`, { id: target.id, body: { reason } });
}

export function createImage(width = 40, height = 20, background = 'red') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createFileForm(content, fileName = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return form;
}

export async function createPhotoForm(background = 'red') {
  return createFileForm(await createImage(40, 20, background).jpeg().toBuffer());
}

export async function uploadPhoto(user) {
  return user.call('POST /v1/photos', { body: await createPhotoForm() });
}

export async function submitCertificate(user, { type, value, plateCode, region }) {
  const certificate = await user.call('POST /v1/ownership/certificates', {
    body: await createPhotoForm(),
  });
  const body = { type, value, plateCode, region, certificateId: certificate.id };
  return {
    ...(await user.call('POST /v1/ownership/proofs', { body })),
    certificateId: certificate.id,
  };
}
