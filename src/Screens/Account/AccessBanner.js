import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { useSession } from '../../Hooks/useSession';
import { RenewSessionSheet } from './RenewSessionSheet';

/** Explains an expired session or a disabled account, and asks for the password. */
export const AccessBanner = ({ style }) => {
  const { t } = useTranslation();
  const { accessErrorCode } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!accessErrorCode) {
    return null;
  }
  return (
    <>
      <Banner
        tone={accessErrorCode === 'accountDisabled' ? 'danger' : 'warning'}
        icon="account-lock-outline"
        title={t(`access.${accessErrorCode}.title`)}
        message={t(`access.${accessErrorCode}.message`)}
        action={{
          label: t('access.enterPassword'),
          onPress: () => setIsSheetOpen(true),
        }}
        style={style}
      />
      {isSheetOpen && (
        <RenewSessionSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
