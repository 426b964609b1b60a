const DAYS_PER_YEAR = 365;

/** Returns "60 days" or "1 year". */
export function formatRetention(t, dayCount) {
  return dayCount % DAYS_PER_YEAR === 0
    ? t('yourData.years', { count: dayCount / DAYS_PER_YEAR })
    : t('yourData.days', { count: dayCount });
}
