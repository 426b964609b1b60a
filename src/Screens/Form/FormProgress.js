import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { findInputError, isFieldRequired } from '../../Domain/formFields';
import { getFieldName } from './formValues';

export const FormProgress = ({ fields, control, isDraftSaved }) => {
  const { t } = useTranslation();
  const count = fields.filter(isFieldRequired).length;
  const answeredCount = useWatch({
    control,
    compute: formValues =>
      fields.filter(
        (field, index) =>
          isFieldRequired(field) &&
          !findInputError(field, formValues[getFieldName(index)]),
      ).length,
  });

  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="textSecondary" style={styles.count}>
        {count > 0
          ? t('form.progress', { answeredCount, count })
          : t('form.noRequiredAnswer')}
      </AppText>
      {isDraftSaved && (
        <>
          <Icon name="check" size={16} color="textSecondary" />
          <AppText variant="secondary" color="textSecondary">
            {t('form.draftSaved')}
          </AppText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  count: { flex: 1 },
});
