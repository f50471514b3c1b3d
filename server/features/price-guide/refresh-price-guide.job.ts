import { MINUTE_MS } from '@vanity/core/rules/time';
import { defineJob } from '../../define.ts';
import { refreshModels } from './model-cache.ts';

export default defineJob(10 * MINUTE_MS, async (context) => {
  await refreshModels(context);
  // A positive count would repeat the fit for as long as new sales keep arriving.
  return 0;
});
