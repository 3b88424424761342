import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { store } from '../redux/store';
import { instituteApi } from '../services/http';
import { instituteKey, queryClient } from '../services/queryClient';
import { refusal, renderInApp, sampleMe } from '../testing/renderScreen';
import { useMeQuery } from './useMe';

const TOTALS = [...instituteKey('institute-1'), 'totals'];

function Permissions() {
  return <Text>{useMeQuery().data?.memberships[0].permissions.join()}</Text>;
}

/** Caches an amount, then has a call refused while the account becomes `next`. */
async function refuseCall(status, next) {
  const answers = [sampleMe(['payments']), next];
  const { sent } = await renderInApp(<Permissions />, {
    routes: { 'GET /api/me': () => answers.shift(), 'GET I/dues': refusal(status, 'No.') },
  });
  await screen.findByText('payments');
  queryClient.setQueryData(TOTALS, 150000);
  await act(() =>
    expect(instituteApi('institute-1').get('/dues')).rejects.toMatchObject({ status }),
  );
  await waitFor(() => expect(sent('GET /api/me')).toHaveLength(2));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('losing a permission drops what was cached under it', async () => {
  await refuseCall(403, sampleMe(['attendance']));
  await screen.findByText('attendance');
  expect(queryClient.getQueryData(TOTALS)).toBeUndefined();
});

test('an ended sign-in signs out and drops the cache', async () => {
  await refuseCall(401, refusal(401, 'Sign in again.'));
  expect(store.getState().session.token).toBeNull();
  expect(queryClient.getQueryData(TOTALS)).toBeUndefined();
});

test('a wrong password, also a 401, signs nobody out', async () => {
  await refuseCall(401, sampleMe(['payments']));
  expect(store.getState().session.token).toBe('token');
  expect(queryClient.getQueryData(TOTALS)).toBe(150000);
});
