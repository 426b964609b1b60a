import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../Themes/statusAppearance';
import { Chip } from './Chip';

export const StatusChip = ({ status }) => {
  const { t } = useTranslation();
  return <Chip {...STATUS_APPEARANCE[status]} label={t(`status.${status}`)} />;
};
