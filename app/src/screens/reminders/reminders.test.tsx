import { DEFAULT_WORDING } from '@fees/core/reminders/wording';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { page } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { ReadyToSendPage } from './ReadyToSendPage';
import { ReminderSettingsPage } from './ReminderSettingsPage';
import { ReminderWordingPage } from './ReminderWordingPage';
import { RemindersPage } from './RemindersPage';

const text = {
  reminderIds: ['r1'],
  students: [{ id: 's1', name: 'Asha Rao' }],
  payerName: 'Meena Rao',
  toPhone: '+919876543210',
  channel: 'sms',
  body: 'Kindly pay Rs 1,500',
  amount: 150_000,
};
const institute = {
  senderName: 'Sample Classes',
  upiId: '',
  currency: 'INR',
  reminderChannel: 'sms',
  reminderHour: 9,
};
const settings = (registered = {}) => ({
  paused: false,
  wordings: Object.entries(DEFAULT_WORDING).map(([key, wording]) => ({
    key,
    wording,
    isDefault: true,
    registered,
  })),
});
const usual = {
  'GET I': institute,
  'GET I/reminder-settings': settings(),
  'GET I/reminders/summary': {
    needsYou: 1,
    ready: 0,
    retryable: 0,
    paused: false,
    heldStudents: 0,
    automaticChannels: ['sms'],
    reminderChannel: 'sms',
  },
  'GET I/reminders/result': {
    month: '2027-03',
    textsSent: 4,
    textsOpened: 0,
    duesReminded: 4,
    duesPaid: 2,
    amountPaid: 300_000,
  },
};

it("lists who needs the owner, with the month's result", async () => {
  const needy = {
    studentId: 's1',
    studentName: 'Asha Rao',
    payerName: '',
    payerPhone: text.toPhone,
    phoneValid: true,
    reasons: ['unpaid'],
    balance: 160_000,
    overdueSince: '2027-02-05',
    promisedOn: null,
    failedReminderIds: [],
    error: null,
  };
  const { moves } = await renderScreen(RemindersPage, {
    routes: { ...usual, 'GET I/reminders/needs-you': { ...page([needy]), count: 1 } },
  });
  expect(await screen.findByText('2 dues paid within 3 days: ₹3,000')).toBeTruthy();
  fireEvent.press(await screen.findByRole('button', { name: 'Record payment: Asha Rao' }));
  await waitFor(() => expect(moves).toEqual([['RecordPayment', { studentId: 's1' }]]));
});

it("opens the phone's SMS app with the text as it reads at that moment", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(ReadyToSendPage, {
    routes: {
      ...usual,
      'GET I/reminders/ready': { ...page([text]), count: 1 },
      'POST I/reminders/open': { ...text, body: 'Pay Rs 500' },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Open SMS' }));
  expect(await screen.findByText('All done')).toBeTruthy();
  expect(openURL).toHaveBeenCalledWith(
    `sms:+919876543210${Platform.OS === 'ios' ? '&' : '?'}body=Pay%20Rs%20500`,
  );
});

it('pauses all reminders', async () => {
  const { sent } = await renderScreen(ReminderSettingsPage, {
    routes: { ...usual, 'PUT I/reminder-settings/pause': settings() },
  });
  fireEvent.press(await screen.findByRole('switch', { name: /^Pause all reminders/ }));
  await waitFor(() =>
    expect(sent('PUT I/reminder-settings/pause')).toMatchObject([{ body: { paused: true } }]),
  );
});

it('shows a registered wording read-only', async () => {
  await renderScreen(ReminderWordingPage, {
    params: { stage: 'before', language: 'en' },
    routes: { ...usual, 'GET I/reminder-settings': settings({ sms: 'Fee {amount} is due' }) },
  });
  expect(await screen.findByText('Fee Rs 1,500 is due')).toBeTruthy();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
