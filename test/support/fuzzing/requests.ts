import * as fc from 'fast-check';
import { z } from 'zod';
import {
  malformedCursor,
  malformedFile,
  malformedHeaders,
  malformedRawBody,
  malformedValue,
} from './values.ts';

/** Returns an arbitrary for each field, nested ones included, in which only that field is malformed. */
function getFieldMutations({ properties = {} }) {
  // Enumerated fields vary too, because a sort or a type decides how other fields are read.
  const enumFields = Object.fromEntries(
    Object.entries(properties)
      .filter(([, fieldSchema]) => fieldSchema.enum)
      .map(([name, fieldSchema]) => [name, fc.constantFrom(...fieldSchema.enum)]),
  );
  return Object.entries(properties).flatMap(([name, fieldSchema]) =>
    [
      malformedValue,
      ...(name === 'cursor' ? [malformedCursor] : []),
      ...getFieldMutations(fieldSchema),
    ].map((value) => fc.record({ ...enumFields, [name]: value }, { requiredKeys: [name] })),
  );
}

/** Returns an arbitrary for each part of a request that the endpoint's definition names. */
export function getMutations(key, endpoint) {
  const getPartMutations = (part) => {
    if (!endpoint[part]) return [];
    const jsonSchema = z.toJSONSchema(endpoint[part], { io: 'input' });
    return getFieldMutations(jsonSchema).map((fields) => fc.record({ [part]: fields }));
  };
  const genericMutations = [
    fc.record({ headers: malformedHeaders }),
    key.includes(':id') && fc.record({ id: malformedValue }),
    !key.startsWith('GET') && fc.record({ rawBody: malformedRawBody }),
  ].filter(Boolean);
  return [
    ...getPartMutations('query'),
    ...getPartMutations('body'),
    fc.oneof(...genericMutations),
    endpoint.maxUploadBytes && fc.record({ file: malformedFile }),
  ].filter(Boolean);
}

const toText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

function encodeBody({ rawBody, file, body }) {
  if (rawBody) return rawBody;
  if (!file) return { contentType: 'application/json', content: JSON.stringify(body) };
  const form = new FormData();
  form.append('file', new Blob([file.content]), file.name);
  return { content: form };
}

/** Sends the valid request `base` with the parts in `mutation` replaced, and returns the status. */
export async function sendMutatedRequest(serverUrl, key, base, mutation) {
  const [method, path] = key.split(' ');
  const request = { ...base, ...mutation, body: { ...base.body, ...mutation.body } };
  const id = encodeURIComponent(toText(request.id).toWellFormed());
  const url = new URL(serverUrl + path.replace(':id', id));
  for (const [name, value] of Object.entries({ ...base.query, ...mutation.query }))
    for (const item of [value].flat()) url.searchParams.append(name, toText(item));

  const { contentType, content } = method === 'GET' ? {} : encodeBody(request);
  const headers = {
    authorization: `Bearer ${request.user.token}`,
    ...(contentType && { 'content-type': contentType }),
    ...request.headers,
  };
  const response = await fetch(url, { method, headers, body: content });
  await response.arrayBuffer();
  return response.status;
}
