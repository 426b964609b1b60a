import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../Components/ListRow';
import { RightsSheet } from './RightsSheet';

export const RightsRow = () => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-account-outline"
        title={t('rights.row')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RightsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
