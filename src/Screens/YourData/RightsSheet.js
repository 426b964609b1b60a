import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../Components/AppText';
import { Banner } from '../../Components/Banner';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useServices } from '../../Hooks/useRuntime';
import { useAccount } from '../../Hooks/useSession';

const ICONS_BY_RIGHT = {
  access: 'file-download-outline',
  erasure: 'eraser',
  objection: 'hand-back-left-outline',
  complaint: 'scale-balance',
};

export const RightsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { privacyContact } = useAccount().employer;

  const openEmail = useAsyncAction(() => linking.openEmail(privacyContact));
  const isEmailAddress = z.email().safeParse(privacyContact).success;

  return (
    <BottomSheet
      title={t('rights.title')}
      subtitle={t('rights.subtitle')}
      onClose={onClose}
      actions={
        isEmailAddress ? (
          <Button
            icon="email-outline"
            title={t('rights.write')}
            onPress={openEmail.run}
          />
        ) : (
          <Button title={t('common.done')} onPress={onClose} />
        )
      }
    >
      <Banner
        icon="shield-account-outline"
        title={t('rights.contact')}
        message={privacyContact ?? t('rights.noContact')}
      />
      <ListCard>
        {Object.entries(ICONS_BY_RIGHT).map(([right, icon]) => (
          <ListRow
            key={right}
            icon={icon}
            title={t(`rights.${right}.title`)}
            subtitle={t(`rights.${right}.message`)}
          />
        ))}
      </ListCard>
      <AppText variant="secondary" color="textSecondary">
        {t('rights.hosting')}
      </AppText>
    </BottomSheet>
  );
};
