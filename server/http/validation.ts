import { isRefusal, RefusalError, type Refusal } from '@vanity/core/rules/refusal';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Many serializers write an unset field as null. A null is kept where `schema` gives it a meaning. */
function omitUnsupportedNulls(schema: z.core.$ZodType, input: unknown): unknown {
  if (schema instanceof z.ZodOptional) return omitUnsupportedNulls(schema.unwrap(), input);
  if (!(schema instanceof z.ZodObject) || !isJsonObject(input)) return input;
  const fields: Record<string, unknown> = {};
  for (const [name, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
    const value = input[name];
    const isUnset = value === undefined || (value === null && !fieldSchema.safeParse(null).success);
    if (!isUnset) fields[name] = omitUnsupportedNulls(fieldSchema, value);
  }
  return fields;
}

function omitEmptyParameters(query: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function convertIssueToRefusal(issue: z.core.$ZodIssue | undefined): Refusal {
  const field = issue?.path.findLast((segment) => typeof segment === 'string');
  if (!issue || field === undefined) return { code: 'invalid_request' };
  if (issue.code === 'custom' && isRefusal(issue.params)) return { ...issue.params, field };
  if (issue.input === undefined) return { code: 'missing_field', field };
  // `detail` names the expected type, range or options, in English, for the client's developer.
  return { code: 'invalid_field', field, detail: issue.message };
}

export function registerRequestValidation(http: FastifyInstance): void {
  http.setValidatorCompiler<z.ZodType>(({ schema, method, httpPart }) => (input) => {
    // A write keeps its empty parameters, so that `?dryRun=` is refused and never read as false.
    const fields =
      method === 'GET' ? omitEmptyParameters(input) : omitUnsupportedNulls(schema, input ?? {});
    const result = schema.safeParse(fields, { reportInput: true });
    if (result.success) return { value: result.data };
    if (httpPart === 'params') return { error: new RefusalError('not_found') };
    const refusal = convertIssueToRefusal(result.error.issues[0]);
    return { error: new RefusalError(refusal.code, refusal) };
  });
}
