import type { APIRequestContext } from '@playwright/test';

import type { DemoLogin } from '@/dev/launcher/apiServer';

export type TestApi = ReturnType<typeof createTestApi>;

export function createTestApi(request: APIRequestContext) {
  async function getDemoAccount(role = 'owner') {
    const logins: DemoLogin[] = await (await request.get('/dev/logins')).json();
    return logins.find((login) => login.role === role);
  }

  return { getDemoAccount };
}
