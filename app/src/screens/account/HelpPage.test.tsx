import { screen } from '@testing-library/react-native';
import { press } from '../../testing/gestures';
import { page, renderScreen } from '../../testing/renderScreen';
import { HelpPage } from './HelpPage';

test('shows the answer to a past message, and sends no empty one', async () => {
  const answered = {
    id: 'ticket-1',
    text: 'How do I print?',
    status: 'answered',
    answer: 'Tap Share.',
    createdAt: '2027-02-27T04:30:00.000Z',
  };
  const { sent } = await renderScreen(HelpPage, {
    routes: { 'GET /api/feedback': page([answered]) },
  });
  expect(await screen.findByText('Tap Share.')).toBeVisible();
  expect(screen.getByText('Answered')).toBeVisible();
  await press('Write to us');
  await press('Send');
  await screen.findByText('Write your question or idea.');
  expect(sent('POST /api/feedback')).toEqual([]);
});
