import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';

import { createI18n } from '../services/i18n';
import { createDateFormat } from './dateFormat';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => []),
  getLocales: () => [{ languageCode: 'en' }],
}));

beforeEach(() => AsyncStorage.clear());

test('a birth date keeps its day in America/New_York', async () => {
  const { t } = await createI18n();
  expect(new Date('1995-03-21').getDate()).toBe(20);

  expect(createDateFormat(t, 'en').formatCalendarDate('1995-03-21')).toBe('21 March 1995');
});

test('a Sinhala date has the Gregorian month name', async () => {
  await AsyncStorage.setItem('languageCode', 'si');
  const { t } = await createI18n();

  expect(createDateFormat(t, 'si').formatCalendarDate('1995-01-21')).toBe('1995 ජනවාරි 21');
});

test.each([
  { languageCode: 'en', uses24hourClock: false, time: '12:30', expected: /^12:30\spm$/ },
  { languageCode: 'hi', uses24hourClock: true, time: '00:30', expected: /^00:30$/ },
])(
  '$time in $languageCode follows uses24hourClock=$uses24hourClock',
  ({ languageCode, uses24hourClock, time, expected }) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);
    const { formatTime } = createDateFormat(null, languageCode);

    expect(formatTime(new Date(`2026-03-21T${time}`).getTime())).toMatch(expected);
  }
);
