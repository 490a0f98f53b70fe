import { screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { aPhone, press } from '@/test/phone';

test('acceptance 12: the browser opens only once the rider has agreed', async () => {
  await aPhone().open('/');
  await press('Express Timetable');
  expect(screen.getByText('enquiry.indianrail.gov.in')).toBeVisible();
  await press('Cancel');
  expect(openBrowserAsync).not.toHaveBeenCalled();

  await press('Express Timetable');
  await press('Open');
  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://enquiry.indianrail.gov.in/mntes/',
  );
  expect(screen.queryByText('enquiry.indianrail.gov.in')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Jodi Rail' })).toBeVisible();
});
