import { DAY_MS, HOUR_MS, MINUTE_MS } from '@toran/domain/time';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { getCalendars } from 'expo-localization';

// With `hour12`, Hermes selects h11 or h24 for some locales and prints 0:30 pm or 24:30.
const TIME_12_HOUR_OPTIONS = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
const TIME_24_HOUR_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

// Constructing an Intl.DateTimeFormat is slow on Hermes, and every message row formats a time.
const timeFormatterCache = new Map();

function getTimeFormatter(languageCode) {
  if (!timeFormatterCache.has(languageCode)) {
    // The English catalog is British English.
    const locale = languageCode === 'en' ? 'en-GB' : languageCode;
    const is12Hour = getCalendars()[0]?.uses24hourClock === false;
    const options = is12Hour ? TIME_12_HOUR_OPTIONS : TIME_24_HOUR_OPTIONS;
    timeFormatterCache.set(languageCode, new Intl.DateTimeFormat(locale, options));
  }
  return timeFormatterCache.get(languageCode);
}

function splitDuration(durationMs, round) {
  if (durationMs >= DAY_MS) return { unit: 'days', count: round(durationMs / DAY_MS) };
  if (durationMs >= HOUR_MS) return { unit: 'hours', count: round(durationMs / HOUR_MS) };
  return { unit: 'minutes', count: Math.max(1, round(durationMs / MINUTE_MS)) };
}

/** Returns formatters that take epoch milliseconds and use the device's time zone. */
export function createDateFormat(t, languageCode) {
  // Month names are in the catalogs, because Intl gives Sinhala the names of the lunar months.
  function formatDateWith(patternKey, monthKey, time) {
    const date = new Date(time);
    const month = t(`${monthKey}.${date.getMonth() + 1}`);
    return t(patternKey, { day: date.getDate(), month, year: date.getFullYear() });
  }

  const formatTime = time => getTimeFormatter(languageCode).format(time);
  const formatFullDate = time => formatDateWith('dates.fullDate', 'dates.month', time);
  const formatDate = time =>
    isThisYear(time)
      ? formatDateWith('dates.dayAndMonth', 'dates.month', time)
      : formatFullDate(time);

  function formatDay(time) {
    if (isToday(time)) return t('dates.today');
    return isYesterday(time) ? t('dates.yesterday') : formatDate(time);
  }

  return {
    /** 14:35 */
    formatTime,
    /** 18 January, with the year unless it is the current one */
    formatDate,
    /** Today, Yesterday or the date */
    formatDay,
    /** Today, 14:35 */
    formatDateTime: time => t('dates.dateTime', { day: formatDay(time), time: formatTime(time) }),
    /** 21 March 1995, from `YYYY-MM-DD`, in every time zone */
    formatCalendarDate: date => formatFullDate(Date.parse(`${date}T12:00:00`)),
    /** March, from 3 */
    formatMonthName: month => t(`dates.month.${month}`),
    /** 14:35, Yesterday or 9 Jan */
    formatListTime(time) {
      if (isToday(time)) return formatTime(time);
      return isYesterday(time)
        ? t('dates.yesterday')
        : formatDateWith('dates.dayAndMonth', 'dates.shortMonth', time);
    },
    /** 5 h, from a duration */
    formatDuration(durationMs) {
      const { unit, count } = splitDuration(durationMs, Math.floor);
      return t(`dates.duration.${unit}`, { count });
    },
    /** 5 h ago */
    formatTimeAgo(time) {
      const elapsedMs = Date.now() - time;
      if (elapsedMs < MINUTE_MS) return t('dates.justNow');
      const { unit, count } = splitDuration(elapsedMs, Math.floor);
      return t(`dates.ago.${unit}`, { count });
    },
    /** 3 days left */
    formatTimeLeft(time) {
      const { unit, count } = splitDuration(time - Date.now(), Math.round);
      return t(`dates.left.${unit}`, { count });
    },
  };
}
