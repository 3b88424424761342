import { screen } from '@testing-library/react-native';
import { press, type } from '../../testing/gestures';
import { refusal, renderScreen, sampleMe } from '../../testing/renderScreen';
import { CreateInstitutePage } from './CreateInstitutePage';

test('suggests the sender name, and retries a failed save under the same id', async () => {
  const { sent } = await renderScreen(CreateInstitutePage, {
    me: { ...sampleMe(), memberships: [] },
    routes: { 'POST /api/institutes': refusal(503, 'The database is busy.') },
  });
  await type('Institute name', 'Sunrise Classes');
  for (let tries = 0; tries < 2; tries++) {
    await press('Create institute');
    await screen.findByText('The database is busy.');
  }
  const [first, second] = sent('POST /api/institutes').map(({ body }) => body);
  expect(first).toMatchObject({
    senderName: 'Sunrise Classes',
    currency: 'INR',
    id: expect.any(String),
  });
  expect(second).toEqual(first);
});
