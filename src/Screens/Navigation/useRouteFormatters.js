import { useTranslation } from 'react-i18next';
import { roundDistance } from '../../Domain/guidancePrompts';
import { useFormatters } from '../../Hooks/useFormatters';

export const useRouteFormatters = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  const formatQuantity = ({ value, unit }) =>
    t(`format.${unit}`, { value: formatNumber(value) });

  return {
    formatDistance: distanceM => formatQuantity(roundDistance(distanceM)),
    formatHeight: value => formatQuantity({ value, unit: 'metres' }),
    formatWeight: value => formatQuantity({ value, unit: 'tonnes' }),
  };
};
