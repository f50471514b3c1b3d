import { Worker } from 'node:worker_threads';
import pLimit, { type LimitFunction } from 'p-limit';
import { defineServerState, type Context } from '../../context.ts';
import { fitModels, type PriceModel } from './fit-models.ts';
import { getLastReferenceSaleId, loadSales, summarizeSales } from './sales.ts';

interface ModelCache {
  fit: { checksum: number; lastReferenceSaleId: number; models: PriceModel[] } | null;
  /** Refreshes run one at a time, so an older fit never replaces a newer one. */
  enqueueRefresh: LimitFunction;
}

/** Up to this many sales, a fit costs less than starting a worker thread. */
const MAX_INLINE_SALE_COUNT = 20;

const getModelCache = defineServerState((): ModelCache => ({
  fit: null,
  enqueueRefresh: pLimit(1),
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

async function fitStoredSales({ db, settings }: Context, saleCount: number): Promise<PriceModel[]> {
  if (saleCount <= MAX_INLINE_SALE_COUNT) return fitModels(await loadSales(db));
  return fitModelsInWorker(settings.databaseUrl);
}

async function fitModelsIfChanged(context: Context): Promise<PriceModel[]> {
  const cache = getModelCache(context);
  const lastReferenceSaleId = await getLastReferenceSaleId(context.db);
  const { saleCount, checksum } = await summarizeSales(context.db);
  const models =
    cache.fit?.checksum === checksum ? cache.fit.models : await fitStoredSales(context, saleCount);
  cache.fit = { checksum, lastReferenceSaleId, models };
  return models;
}

export function refreshModels(context: Context): Promise<PriceModel[]> {
  return getModelCache(context).enqueueRefresh(fitModelsIfChanged, context);
}

/**
 * Waits for a fit only at startup and after an import, so that the operator sees its effect at once.
 * Other changes to the sales are left to the refresh job.
 */
export async function getModels(context: Context): Promise<PriceModel[]> {
  const cache = getModelCache(context);
  const lastId = await getLastReferenceSaleId(context.db);
  const findCurrentModels = () =>
    cache.fit && cache.fit.lastReferenceSaleId >= lastId ? cache.fit.models : null;
  return (
    findCurrentModels() ??
    cache.enqueueRefresh(() => findCurrentModels() ?? fitModelsIfChanged(context))
  );
}
