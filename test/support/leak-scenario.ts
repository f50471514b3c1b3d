import { addDuration, DAY_MS } from '@vanity/core/rules/time';
import { connectLiveSocket } from './live-socket.ts';
import { buyListing, placeBid, setMaxBid } from './marketplace.ts';
import {
  addPhone,
  editListing,
  openConversation,
  sendMessage,
  submitCertificate,
  submitDecision,
  updateSettings,
  uploadPhoto,
} from './user-actions.ts';

/** Each value is distinctive enough to be found by a substring search of any reply. */
const MARKERS = {
  reserve: '876543.21',
  maximum: '654321.09',
  bidderName: 'Marker bidder',
  iban: 'AE460090000000123456789',
  draftNumber: '0559876543',
  draftPrice: '43210.98',
  hiddenDescription: 'Marker description',
  hiddenPrice: '32109.87',
  messageText: 'Marker message',
  reportNote: 'Marker report',
};

/** A future value is never overwritten by the user's own requests. */
async function pinLastSeen({ db, clock }, user, dayCount) {
  const lastSeenAt = addDuration(clock.getNow(), dayCount * DAY_MS);
  await db.updateTable('userActivity').set({ lastSeenAt }).where('userId', '=', user.id).execute();
  return lastSeenAt;
}

/** Other users have saved, discussed and bid on the listing before it is hidden. */
async function createHiddenListing(marketplace, { seller, buyer, stranger, bidder, moderator }) {
  const listing = await marketplace.publishAuction(seller, {
    startBid: MARKERS.hiddenPrice,
    description: MARKERS.hiddenDescription,
    photos: [(await uploadPhoto(seller)).id],
  });
  await stranger.call('POST /v1/wishlist', { body: { listingId: listing.id } });
  await sendMessage(buyer, await openConversation(buyer, listing), { text: 'Hello' });
  await placeBid(bidder, listing, '40000');
  await submitDecision(moderator, 'listings/:id/hide', listing);
  return listing;
}

async function watchListings(marketplace, viewer, listings) {
  const socket = await connectLiveSocket(marketplace.url, viewer.token);
  for (const { id } of listings) {
    socket.sendFrame({ type: 'watch', listingId: id });
    await socket.waitForFrame(({ listingId }) => listingId === id);
  }
  return socket;
}

/** Returns an array that receives the reply to each later write by `viewer`. */
function recordWriteReplies(viewer) {
  const replies = [];
  const { call } = viewer;
  viewer.call = async (key, ...callArguments) => {
    const reply = await call(key, ...callArguments);
    if (!key.startsWith('GET ')) replies.push(reply);
    return reply;
  };
  return replies;
}

/** Creates one of each kind of private data while every viewer has a live socket open. */
export async function createLeakScenario(marketplace) {
  const viewers = {
    guest: marketplace.guest,
    stranger: await marketplace.createUser(),
    seller: await marketplace.createUser('Test seller'),
    buyer: await marketplace.createUser('Test buyer'),
    bidder: await marketplace.createUser(MARKERS.bidderName),
    moderator: await marketplace.createModerator(),
  };
  const { stranger, seller, buyer, bidder } = viewers;
  const { phone: privatePhone } = await addPhone(marketplace, seller);
  const { phone: sharedPhone } = await addPhone(marketplace, buyer);
  await updateSettings(seller, { hideLastSeen: true });
  await updateSettings(buyer, { contactMode: 'chat_phone' });
  const hiddenLastSeen = await pinLastSeen(marketplace, seller, 1000);
  const sharedLastSeen = await pinLastSeen(marketplace, buyer, 2000);
  await stranger.call('POST /v1/wishlist', { body: { savedQuery: { type: 'mobile' } } });

  const auction = await marketplace.publishAuction(seller, { reserve: MARKERS.reserve });
  const hidden = await createHiddenListing(marketplace, viewers);
  const draft = await marketplace.publishListing(seller, {
    type: 'mobile',
    value: MARKERS.draftNumber,
    price: MARKERS.draftPrice,
    publish: false,
  });
  const sockets = {};
  const writeReplies = {};
  for (const [role, viewer] of Object.entries(viewers)) {
    sockets[role] = await watchListings(marketplace, viewer, [auction, hidden, draft]);
    writeReplies[role] = recordWriteReplies(viewer);
  }

  const draftPhoto = await uploadPhoto(seller);
  await editListing(seller, draft, { photos: [draftPhoto.id] });
  await seller.call('PUT /v1/me/iban', { body: { iban: MARKERS.iban, accountName: 'Test' } });
  const { certificateId } = await submitCertificate(seller, auction);
  const order = await buyListing(buyer, await marketplace.publishListing(seller));
  await marketplace.payByCard(buyer, order);
  await stranger.call('POST /v1/wishlist', { body: { listingId: auction.id } });
  await stranger.call('POST /v1/reports', {
    body: { targetType: 'listing', targetId: auction.id, reason: 'fake', note: MARKERS.reportNote },
  });
  await setMaxBid(bidder, auction, MARKERS.maximum);
  const { highBid } = await placeBid(buyer, auction, '20000');
  const conversation = await openConversation(buyer, auction);
  await marketplace.runDueJobs();
  await sendMessage(buyer, conversation, { text: MARKERS.messageText });

  // User frames are sent in commit order, so a pong after the last one follows them all.
  await sockets.seller.waitForFrame(({ notification }) => notification?.refId === conversation.id);
  for (const socket of Object.values(sockets)) {
    await socket.waitForFrame((frame) => frame.highBid === highBid);
    socket.sendFrame({ type: 'ping' });
    await socket.waitForFrame(({ type }) => type === 'pong');
  }
  for (const { socket } of Object.values(sockets)) socket.terminate();

  return {
    viewers,
    sockets,
    writeReplies,
    publicIds: [seller.id, buyer.id, auction.id, order.listingId],
    privateIds: [
      draft.id,
      draftPhoto.id,
      hidden.id,
      hidden.photos[0],
      certificateId,
      order.id,
      conversation.id,
    ],
    secrets: {
      ...MARKERS,
      bidderId: bidder.id,
      sellerEmail: seller.email,
      buyerEmail: buyer.email,
      // Without the trunk prefix, the national and the E.164 form both match.
      privatePhone: privatePhone.slice(1),
      sharedPhone: sharedPhone.slice(1),
      hiddenLastSeen,
      sharedLastSeen,
      certificateUrl: `/photos/${certificateId}`,
      passwordHash: '$argon2',
    },
  };
}
