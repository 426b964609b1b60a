import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { PasswordField } from '../../Components/PasswordField';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useSessionController } from '../../Hooks/useRuntime';
import { useAccount } from '../../Hooks/useSession';
import { ResetLinkRequest } from './ResetLinkRequest';

export const RenewSessionSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const session = useSessionController();
  const { email } = useAccount();
  const [password, setPassword] = useState('');

  const renewSession = useAsyncAction(
    async () => {
      await session.renewSession({ password });
      onClose();
    },
    { showsToast: false },
  );

  return (
    <BottomSheet
      title={t('access.enterPassword')}
      subtitle={email}
      onClose={onClose}
      actions={
        <Button
          title={t('signIn.submit')}
          disabled={password === ''}
          isLoading={renewSession.isRunning}
          onPress={renewSession.run}
        />
      }
    >
      <PasswordField
        enterKeyHint="go"
        value={password}
        error={renewSession.errorCode && t(`errors.${renewSession.errorCode}`)}
        onChangeText={setPassword}
        onSubmitEditing={renewSession.run}
      />
      <ResetLinkRequest />
    </BottomSheet>
  );
};
