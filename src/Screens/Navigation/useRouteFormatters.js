import { useTranslation } from 'react-i18next';
import { roundDistance } from '../../Domain/guidancePrompts';
import { useFormatters } from '../../Hooks/useFormatters';

const NO_BREAK_SPACE = '\u00a0';

export const useRouteFormatters = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  const formatQuantity = ({ value, unit }) =>
    t(`format.${unit}`, { value: formatNumber(value) }).replace(
      ' ',
      NO_BREAK_SPACE,
    );

  return {
    formatDistance: distanceM => formatQuantity(roundDistance(distanceM)),
    formatHeight: value => formatQuantity({ value, unit: 'metres' }),
    formatWeight: value => formatQuantity({ value, unit: 'tonnes' }),
  };
};
