/** Hands the service worker this build's files, which loaded before it could intercept them. */
export async function cacheAppForOfflineUse(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  await document.fonts.ready;
  const assetPaths = performance
    .getEntriesByType('resource')
    .map(({ name }) => new URL(name).pathname);
  active?.postMessage(assetPaths.filter((path) => /^\/(_expo|assets)\//.test(path)));
}
