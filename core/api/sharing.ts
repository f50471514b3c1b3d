import type { EndpointTable } from './definition.ts';

export const sharingEndpoints = {} satisfies EndpointTable;
