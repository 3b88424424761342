import { screen, waitFor } from '@testing-library/react-native';
import { store } from '../../redux/store';
import { press } from '../../testing/gestures';
import { renderScreen, sampleMe } from '../../testing/renderScreen';
import { MorePage } from './MorePage';

test('staff are offered nothing of the owner’s, and their app never asks for settings', async () => {
  const { sent } = await renderScreen(MorePage, { permissions: ['attendance', 'reports'] });
  expect(screen.getByText('Account')).toBeVisible();
  expect(screen.queryByText(/^(Settings|Team|Activity|Fee plans|Reports)$/)).toBeNull();
  expect(sent('GET I')).toEqual([]);
});

test('someone in two institutes switches between them', async () => {
  const me = sampleMe();
  const [own] = me.memberships;
  const institute = { ...own.institute, id: 'lotus', name: 'Lotus Academy' };
  me.memberships.push({ ...own, id: 'second', instituteId: 'lotus', role: 'staff', institute });
  await renderScreen(MorePage, { me });
  await press('Switch institute, Sample Classes');
  await press('Lotus Academy', 'radio');
  await waitFor(() => expect(store.getState().session.instituteId).toBe('lotus'));
});
