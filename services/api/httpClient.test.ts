import axios from 'axios';

import { API_URL } from '@/test/fakeApi';

import { signOut } from './generated/sdk.gen';
import { configureHttpClient } from './httpClient';

test('a call times out after 15 seconds, with an error that differs from an abort', async () => {
  const adapter = jest.fn(async (config) => ({ status: 204, statusText: '', headers: {}, config, data: '' }));
  axios.defaults.adapter = adapter;
  configureHttpClient(API_URL, null);

  await signOut();

  expect(adapter.mock.lastCall[0]).toMatchObject({
    timeout: 15_000,
    transitional: { clarifyTimeoutError: true },
  });
});
