import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formTemplateSchema } from '../../Domain/documentSchemas';
import { readFieldInput } from '../../Domain/formFields';
import { useFormatters } from '../../Hooks/useFormatters';
import { AppText } from '../AppText';
import { PhotoThumbnail } from './PhotoThumbnail';
import { usePhotoViewer } from './usePhotoViewer';

const Answer = ({ field, input, photos }) => {
  const { t } = useTranslation();
  const { formatFullDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const showPhotos = usePhotoViewer();

  if (input === null) {
    return <AppText color="textSecondary">{t('form.noAnswer')}</AppText>;
  }
  if (field.type === 'photo') {
    const photo = photos.find(({ id }) => id === input);
    return photo ? (
      <PhotoThumbnail
        photo={photo}
        label={field.label}
        style={styles.photo}
        onPress={() => showPhotos([photo])}
      />
    ) : (
      <AppText color="textSecondary">{t('proofs.image.uploading')}</AppText>
    );
  }

  const formattersByType = {
    number: formatNumber,
    yes_no: isYes => t(isYes ? 'form.yes' : 'form.no'),
    multi_choice: options => options.join(', '),
    date: formatFullDate,
  };
  const formatInput = formattersByType[field.type] ?? String;
  return <AppText variant="label">{formatInput(input)}</AppText>;
};

/** The answers of `response`, under the labels that the driver saw. */
export const FormAnswers = ({ response, photos }) => {
  const styles = useStyles();
  // The rules check only that `fields` is a list.
  const fields =
    formTemplateSchema.shape.fields.safeParse(response.fields).data ?? [];

  return fields.map((field, index) => (
    <View key={index} style={styles.answer}>
      <AppText variant="secondary" color="textSecondary">
        {field.label}
      </AppText>
      <Answer
        field={field}
        input={readFieldInput(field, response.values)}
        photos={photos}
      />
    </View>
  ));
};

const useStyles = makeStyles(({ colors }) => ({
  answer: {
    gap: 2,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  photo: { width: 88, marginTop: 4 },
}));
