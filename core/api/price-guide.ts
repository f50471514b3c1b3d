import type { EndpointTable } from './definition.ts';

export const priceGuideEndpoints = {} satisfies EndpointTable;
