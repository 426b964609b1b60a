import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { FormCard } from '../../Components/Proofs/FormCard';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';

/** The submitted answers. Without `onCorrect` they are final. */
export const SubmittedForm = ({ response, details, onCorrect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('tiles.form')} />
      <ScreenContent>
        <Banner
          tone="success"
          icon="check-circle"
          title={t('form.submitted')}
          message={t(onCorrect ? 'form.canCorrect' : 'form.readOnly')}
        />
        <FormCard response={response} details={details} showsAnswers />
      </ScreenContent>
      <ActionBar>
        {onCorrect ? (
          <Button
            variant="secondary"
            icon="pencil-outline"
            title={t('form.correct')}
            onPress={onCorrect}
          />
        ) : (
          <Button
            title={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        )}
      </ActionBar>
    </Screen>
  );
};
