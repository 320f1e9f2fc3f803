/** Returns the API's base URL without a trailing slash. Throws when it is missing, or unencrypted in a release. */
export function parseApiUrl(value: string | undefined, { isRelease }: { isRelease: boolean }): string {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) URL, got "${apiUrl}".`);
  }
  if (isRelease && !/^https:/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, got "${apiUrl}".`);
  }
  return apiUrl;
}
