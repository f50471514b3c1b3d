import { selectListings } from './listings.ts';

const IBANS = ['AE070331234567890123456', 'AE460090000000123456789'];
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const selectListedNumbers = (type) =>
  selectListings(
    (listing) => listing.type === type && (listing.status === 'active' || listing.isInTransfer),
  );

const defineIbanAction = (weight, predicate) => ({
  weight,
  getTargets: ({ users }) => users.filter(predicate),
  async run({ signIn, callAs, random }, { id }) {
    const body = { iban: random.pickOne(IBANS), accountName: 'Test seller' };
    await signIn(id);
    await callAs(id, 'PUT /v1/me/iban', { body });
  },
});

export const ACCOUNT_ACTIONS = {
  addIban: defineIbanAction(20, ({ iban, payable }) => !iban && payable > 0),
  changeIban: defineIbanAction(2, ({ iban }) => iban),
  deleteAccount: {
    weight: 8,
    getTargets: ({ users }) => users,
    async run({ callAs, addUser }, { id }) {
      await callAs(id, 'DELETE /v1/me');
      await addUser();
    },
  },
  claimMobile: {
    weight: 6,
    getTargets: selectListedNumbers('mobile'),
    async run({ callAs, marketplace }, { type, value }, userId) {
      await callAs(userId, 'POST /v1/ownership/request-code', { body: { type, value } });
      const code = await marketplace.codeSender.findLastCode(value);
      await callAs(userId, 'POST /v1/ownership/verify-code', { body: { type, value, code } });
    },
  },
  claimPlate: {
    weight: 6,
    getTargets: selectListedNumbers('plate'),
    async run({ callAs, sendDecision }, { type, value, plateCode, region }, userId) {
      const form = new FormData();
      form.set('file', new Blob([ONE_PIXEL_PNG]), 'certificate.png');
      const certificate = await callAs(userId, 'POST /v1/ownership/certificates', { body: form });
      const proof = await callAs(userId, 'POST /v1/ownership/proofs', {
        body: { type, value, plateCode, region, certificateId: certificate.id },
      });
      await sendDecision('POST /v1/moderation/proofs/:id/uphold', proof.id);
    },
  },
};
