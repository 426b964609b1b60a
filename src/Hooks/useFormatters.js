import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../Locales/createFormatters';
import { useAccount } from './useSession';

export const useFormatters = () => {
  const { t, i18n } = useTranslation();
  const { timeZone } = useAccount().employer;
  return useMemo(
    () => createFormatters({ t, language: i18n.language, timeZone }),
    [t, i18n.language, timeZone],
  );
};
