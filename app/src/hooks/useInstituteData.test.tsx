import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { refreshInstitute } from '../services/queryClient';
import { renderScreen } from '../testing/renderScreen';
import { useInstituteQuery } from './useInstituteData';

function Balance() {
  const { data } = useInstituteQuery(['balance'], (api) => api.get('/balance'));
  return <Text>Owes {data?.owes}</Text>;
}

test('a slow first answer from before a change is not shown as current', async () => {
  let arrive;
  const answers = [new Promise((resolve) => (arrive = resolve)), { owes: 0 }];
  await renderScreen(Balance, { routes: { 'GET I/balance': () => answers.shift() } });
  await act(async () => {
    void refreshInstitute('institute-1');
    arrive({ owes: 1500 });
  });
  expect(await screen.findByText(/Owes \d/)).toHaveTextContent('Owes 0');
});
