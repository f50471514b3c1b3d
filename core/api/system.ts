import { z } from 'zod';
import { NUMBER_TYPES } from '../rules/numbers.ts';
import { moneySchema, type EndpointTable } from './definition.ts';

const configSchema = z.object({
  publicUrl: z.string(),
  tradedTypes: z.array(z.enum(NUMBER_TYPES)),
  hasSms: z.boolean(),
  hasPush: z.boolean(),
  cardLimit: moneySchema.nullable(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});

export const systemEndpoints = {
  'GET /v1/health': {
    summary: 'Check that the server can reach its database',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /v1/config': {
    summary: 'Get the features that this deployment offers',
    access: 'public',
    reply: configSchema,
  },
} satisfies EndpointTable;
