const RAYGUN_ENDPOINT = 'https://api.raygun.com/entries';

/** Reports the app's errors to Raygun with the user's id and nothing else about the person. */
export function createRaygunReporter(
  apiKey: string,
  endpoint = RAYGUN_ENDPOINT,
): (error: Error, userId: string | null) => Promise<void> {
  return async (error, userId) => {
    const details = {
      error: { className: error.name, message: error.message },
      user: userId ? { identifier: userId } : undefined,
    };
    const body = JSON.stringify({ occurredOn: new Date().toISOString(), details });
    // A failed report must not cause another error.
    await fetch(endpoint, {
      method: 'POST',
      headers: { 'X-ApiKey': apiKey, 'Content-Type': 'application/json' },
      body,
    }).catch(() => {});
  };
}
