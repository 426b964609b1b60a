import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { useSession } from '../../Hooks/useSession';
import { AccountCard } from './AccountCard';

/** Invites the user to replace the e-mailed password, until they do. */
export const PasswordReminder = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, accessErrorCode } = useSession();

  if (!account.user.hasInitialPassword || accessErrorCode) {
    return null;
  }
  return (
    <AccountCard
      icon="shield-key-outline"
      title={t('passwordReminder.title')}
      message={t('passwordReminder.message')}
      style={style}
    >
      <Button
        isCompact
        variant="secondary"
        title={t('passwordReminder.action')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </AccountCard>
  );
};
