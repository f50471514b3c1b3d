import { Worker } from 'node:worker_threads';
import { defineServerState, type Context } from '../../context.ts';
import { fitModels, type PriceModel } from './fit-models.ts';
import { loadSales, summarizeSales } from './sales.ts';

interface ModelCache {
  fit: { checksum: number; models: PriceModel[] } | null;
  latestRefresh: Promise<unknown>;
}

/** Up to this many sales, a fit costs less than starting a worker thread. */
const MAX_INLINE_SALE_COUNT = 20;

const getModelCache = defineServerState((): ModelCache => ({
  fit: null,
  latestRefresh: Promise.resolve(),
}));

function fitModelsInWorker(databaseUrl: string): Promise<PriceModel[]> {
  return new Promise((resolve, reject) => {
    new Worker(new URL('./fit-models.worker.ts', import.meta.url), { workerData: { databaseUrl } })
      .once('message', resolve)
      .once('error', reject)
      .once('exit', (exitCode) =>
        reject(new Error(`The price guide worker exited with code ${exitCode} and no result`)),
      );
  });
}

async function fitModelsIfChanged(context: Context): Promise<PriceModel[]> {
  const cache = getModelCache(context);
  const { saleCount, checksum } = await summarizeSales(context.db);
  if (cache.fit?.checksum === checksum) return cache.fit.models;
  const models =
    saleCount <= MAX_INLINE_SALE_COUNT
      ? fitModels(await loadSales(context.db))
      : await fitModelsInWorker(context.settings.databaseUrl);
  cache.fit = { checksum, models };
  return models;
}

/** Refreshes run one at a time, so an older fit never replaces a newer one. */
export function refreshModels(context: Context): Promise<PriceModel[]> {
  const cache = getModelCache(context);
  const refresh = cache.latestRefresh.then(() => fitModelsIfChanged(context));
  cache.latestRefresh = Promise.allSettled([refresh]);
  return refresh;
}

/** Waits only for the first fit. During later ones it returns the previous models. */
export async function getModels(context: Context): Promise<PriceModel[]> {
  return getModelCache(context).fit?.models ?? refreshModels(context);
}
