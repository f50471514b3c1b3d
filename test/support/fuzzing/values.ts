import * as fc from 'fast-check';

const toCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const EDGE_CASE_TEXTS = [
  ['', ' ', '\0', 'a\0b', '\ud800', '\u202e\u2066', '\r\n', '🚗', 'İßﷺ', '١٢٣٫٤٥'],
  ['0', '-1', '0.001', '1e9', 'NaN', 'Infinity', '999999999999.99', '9'.repeat(40)],
  ["'", '"', '\\', '%', '_', '*', '?x', '((', '{}', '<b>', '$&', '{{code}}', '__proto__'],
  ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'],
  ['00000000-0000-0000-0000-000000000000', `listing_${'-'.repeat(36)}_${'-'.repeat(36)}`],
  ['a'.repeat(250), 'خ'.repeat(1500)],
].flat();
const EDGE_CASE_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];

const edgeCase = fc.constantFrom(...EDGE_CASE_TEXTS, ...EDGE_CASE_NUMBERS, null, true);

export const malformedValue = fc.oneof(
  { arbitrary: edgeCase, weight: 8 },
  fc.constant(undefined),
  fc.array(edgeCase, { maxLength: 4 }),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Well-formed encodings of positions that the server never issued. */
export const malformedCursor = fc
  .oneof(edgeCase, fc.array(edgeCase, { maxLength: 4 }))
  .map(toCursor);

export const malformedRawBody = fc.record({
  contentType: fc.constantFrom(
    'application/json',
    'application/json; charset=utf-16',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    ';',
  ),
  content: fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.constantFrom(
      '{',
      '{"__proto__":{}}',
      '['.repeat(20_000) + ']'.repeat(20_000),
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
    ),
  ),
});

export const malformedHeaders = fc.dictionary(
  fc.constantFrom('accept-language', 'accept-encoding', 'idempotency-key', 'authorization'),
  fc.oneof(fc.string(), fc.constantFrom('*;q=x', 'Bearer a.b.c', 'ÿ', 'a'.repeat(3000))),
  { minKeys: 1, maxKeys: 1 },
);

/** Random bytes after the signature of a JPEG, PNG, ZIP, UTF-16 or CSV file. */
export const malformedFile = fc
  .tuple(
    fc.constantFrom(
      '',
      '\xff\xd8\xff\xe0',
      '\x89PNG\r\n\x1a\n',
      'PK\x03\x04',
      '\xff\xfe',
      'number,price\n"',
    ),
    fc.uint8Array({ maxLength: 200 }),
    fc.constantFrom('photo.jpg', 'stock.csv', 'stock.xlsx', '../ملف'),
  )
  .map(([signature, bytes, name]) => ({
    name,
    content: Buffer.concat([Buffer.from(signature, 'latin1'), bytes]),
  }));
