import { z } from 'zod';
import { moneySchema, numberSchema, typedNumberInput, type EndpointTable } from './definition.ts';

const priceGuideSchema = z.object({
  estimate: moneySchema.nullable().describe('Null if there is too little evidence'),
  low: moneySchema.nullable().describe('The lower end of the 80% range'),
  high: moneySchema.nullable().describe('The upper end of the 80% range'),
  comparables: z
    .array(
      z.object({
        number: numberSchema,
        price: moneySchema,
        soldOn: z.string().describe('YYYY-MM-DD, in the UAE'),
        isMadeUp: z.boolean(),
      }),
    )
    .describe('Up to 8 sales, most similar first'),
  saleCount: z.number().describe('The number of sales of this kind that the guide learned from'),
  usesMadeUpSales: z.boolean(),
});
export type PriceGuide = z.output<typeof priceGuideSchema>;

export const priceGuideEndpoints = {
  'GET /v1/price-guide': {
    summary: 'Estimate a number’s price from past sales',
    access: 'public',
    rateLimit: 'search',
    query: typedNumberInput,
    reply: priceGuideSchema,
  },
} satisfies EndpointTable;
