import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { AppText } from '../../Components/AppText';
import { Avatar } from '../../Components/Avatar';
import { Button } from '../../Components/Button';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { Screen, ScreenContent } from '../../Components/Screen';
import { TabHeader } from '../../Components/TabHeader';
import { useAccount } from '../../Hooks/useSession';
import { AccessBanner } from '../Account/AccessBanner';
import { DriverSettings } from './DriverSettings';
import { PrivacySettings } from './PrivacySettings';
import { SignOutSheet } from './SignOutSheet';

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { email, user, employer } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen>
      <TabHeader overline={employer.name} title={t('settings.title')} />
      <ScreenContent>
        <AccessBanner />
        <ListCard>
          <ListRow
            leading={<Avatar name={user.displayName} size={52} />}
            title={user.displayName}
            subtitle={`${t(`roles.${user.role}`)}\n${email}`}
          />
          <ListRow
            icon="lock-outline"
            title={t('settings.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
        <PrivacySettings user={user} />
        {user.role === 'driver' && <DriverSettings user={user} />}
        <Button
          variant="danger"
          icon="logout"
          title={t('signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('settings.version', { version })}
        </AppText>
      </ScreenContent>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
};
