import 'moment/locale/fr';
import round from 'lodash/round';
import { getZonedTime } from '../Domain/zonedTime';

/** Formats values in `language`, and times in the employer's `timeZone`. */
export function createFormatters({ t, language, timeZone }) {
  // `time` is epoch milliseconds or a `YYYY-MM-DD` date.
  const formatWithPattern = (time, pattern) =>
    getZonedTime(time, timeZone).locale(language).format(pattern);
  const formatTime = time => formatWithPattern(time, 'HH:mm');
  const formatNumber = value =>
    String(value).replace('.', t('format.decimalSeparator'));

  function formatBytes(byteCount) {
    return byteCount < 999_500
      ? t('format.kilobytes', {
          value: Math.max(1, Math.round(byteCount / 1e3)),
        })
      : t('format.megabytes', {
          value: formatNumber(round(byteCount / 1e6, 1)),
        });
  }

  function formatDuration(durationMs) {
    const seconds = Math.max(0, Math.round(durationMs / 1000));
    if (seconds < 60) {
      return t('format.seconds', { seconds });
    }
    const minutes = Math.round(seconds / 60);
    if (minutes < 60) {
      return t('format.minutes', { minutes });
    }
    const paddedMinutes = String(minutes % 60).padStart(2, '0');
    return t('format.hours', {
      hours: Math.floor(minutes / 60),
      minutes: paddedMinutes,
    });
  }

  return {
    formatTime,
    formatSlot: ({ slotStart, slotEnd }) =>
      `${formatTime(slotStart)}–${formatTime(slotEnd)}`,
    formatWeekdayDate: time => formatWithPattern(time, t('format.weekdayDate')),
    formatFullDate: time => formatWithPattern(time, t('format.fullDate')),
    formatDateTime: time => formatWithPattern(time, t('format.dateTime')),
    formatNumber,
    formatBytes,
    formatDuration,
  };
}
