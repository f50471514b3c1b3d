import { glob } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ENDPOINTS } from '@vanity/core/api/endpoints';
import type { Job, Route } from './define.ts';

async function importDefaultExports<Export>(suffix: string): Promise<Map<string, Export>> {
  const exportsByName = new Map<string, Export>();
  for await (const file of glob(`features/*/*${suffix}`, { cwd: import.meta.dirname })) {
    const name = path.basename(file, suffix);
    if (exportsByName.has(name)) throw new Error(`Two feature files are named ${name}${suffix}`);
    const module: { default: Export } = await import(
      pathToFileURL(path.join(import.meta.dirname, file)).href
    );
    exportsByName.set(name, module.default);
  }
  return exportsByName;
}

export async function loadRoutes(): Promise<Route[]> {
  const routes = [...(await importDefaultExports<Route>('.route.ts')).values()];
  const missingKeys = Object.keys(ENDPOINTS).filter(
    (key) => !routes.some((route) => route.key === key),
  );
  if (missingKeys.length > 0) throw new Error(`No route file handles ${missingKeys.join(', ')}`);
  return routes;
}

/** Returns the jobs by file name. */
export function loadJobs(): Promise<Map<string, Job>> {
  return importDefaultExports<Job>('.job.ts');
}
