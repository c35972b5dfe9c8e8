import { DAY_MS, HOUR_MS, MINUTE_MS } from '@toran/domain/time';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { getCalendars } from 'expo-localization';

const FORMAT_OPTIONS = {
  // With `hour12`, Hermes selects h11 or h24 for some locales and prints 0:30 pm or 24:30.
  time12Hour: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24Hour: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  shortDayAndMonth: { day: 'numeric', month: 'short' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  calendarDate: { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' },
  month: { month: 'long', timeZone: 'UTC' },
};

// Constructing an Intl.DateTimeFormat is slow on Hermes, and every message row formats a time.
const formatterCache = new Map();

function getFormatOptions(formatName) {
  if (formatName !== 'time') return FORMAT_OPTIONS[formatName];
  const { time12Hour, time24Hour } = FORMAT_OPTIONS;
  return getCalendars()[0]?.uses24hourClock === false ? time12Hour : time24Hour;
}

function getFormatter(languageCode, formatName) {
  const key = `${languageCode}:${formatName}`;
  if (!formatterCache.has(key)) {
    // The English catalog is British English.
    const locale = languageCode === 'en' ? 'en-GB' : languageCode;
    formatterCache.set(key, new Intl.DateTimeFormat(locale, getFormatOptions(formatName)));
  }
  return formatterCache.get(key);
}

function splitDuration(durationMs, round) {
  if (durationMs >= DAY_MS) return { unit: 'days', count: round(durationMs / DAY_MS) };
  if (durationMs >= HOUR_MS) return { unit: 'hours', count: round(durationMs / HOUR_MS) };
  return { unit: 'minutes', count: Math.max(1, round(durationMs / MINUTE_MS)) };
}

/** Returns formatters that take epoch milliseconds and use the device's time zone. */
export function createDateFormat(t, languageCode) {
  const formatWith = (formatName, time) => getFormatter(languageCode, formatName).format(time);

  const formatTime = time => formatWith('time', time);
  const formatDate = time => formatWith(isThisYear(time) ? 'dayAndMonth' : 'fullDate', time);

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
    formatCalendarDate: date => formatWith('calendarDate', Date.parse(`${date}T00:00:00Z`)),
    /** March, from 3 */
    formatMonthName: month => formatWith('month', Date.UTC(2000, month - 1, 1)),
    /** 14:35, Yesterday or 9 Jan */
    formatListTime(time) {
      if (isToday(time)) return formatTime(time);
      return isYesterday(time) ? t('dates.yesterday') : formatWith('shortDayAndMonth', time);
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
