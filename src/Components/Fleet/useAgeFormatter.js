import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../Hooks/useFormatters';

const JUST_NOW_AGE_MS = 5_000;

/** Returns a function that formats `ageMs` in lower case: "just now", "2 min ago". */
export const useAgeFormatter = () => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return ageMs =>
    ageMs < JUST_NOW_AGE_MS
      ? t('fleet.justNow')
      : t('fleet.age', { duration: formatDuration(ageMs) });
};
