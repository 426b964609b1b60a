import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { useSession } from '../../Hooks/useSession';
import { RenewSessionSheet } from './RenewSessionSheet';

const AccessNotice = ({ accessErrorCode, style }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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

/** Explains an expired session or a disabled account, and asks for the password. */
export const AccessBanner = ({ style }) => {
  const { accessErrorCode } = useSession();
  return accessErrorCode ? (
    <AccessNotice accessErrorCode={accessErrorCode} style={style} />
  ) : null;
};
