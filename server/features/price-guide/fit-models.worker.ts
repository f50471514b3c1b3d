import { parentPort, workerData } from 'node:worker_threads';
import { connectDatabase } from '../../db/connection.ts';
import { fitModels } from './fit-models.ts';
import { loadSales } from './sales.ts';

const { databaseUrl }: { databaseUrl: string } = workerData;
const { db } = await connectDatabase(databaseUrl, 1);
const sales = await loadSales(db).finally(() => db.destroy());
parentPort?.postMessage(fitModels(sales));
