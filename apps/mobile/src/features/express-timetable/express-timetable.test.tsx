import { act, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Modal, Platform } from 'react-native';
import { aPhone, press } from '@/test/phone';

const HOSTNAME = 'enquiry.indianrail.gov.in';
const isIos = Platform.OS === 'ios';

beforeEach(async () => {
  jest.mocked(openBrowserAsync).mockClear();
  await aPhone().open('/');
  await press('Express Timetable');
});

test('the dialog names the site', () => {
  expect(screen.getByText(HOSTNAME)).toBeVisible();
});

test('Cancel closes the dialog without opening the browser', async () => {
  await press('Cancel');

  expect(screen.queryByText(HOSTNAME)).toBeNull();
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('acceptance 12: Open opens the browser and leaves the app on Home', async () => {
  await press('Open');
  if (isIos) act(screen.UNSAFE_getByType(Modal).props.onDismiss);

  expect(openBrowserAsync).toHaveBeenCalledWith(`https://${HOSTNAME}/mntes/`);
  expect(screen.queryByText(HOSTNAME)).toBeNull();
  expect(screen.getByRole('heading', { name: 'Jodi Rail' })).toBeVisible();
});

test('only iOS waits for the Modal to be dismissed before opening the browser', async () => {
  await press('Open');

  expect(openBrowserAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
