import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { FieldError } from '../../Components/FieldError';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { Touchable } from '../../Components/Touchable';
import { getWorkDate } from '../../Domain/workDay';
import { useFormatters } from '../../Hooks/useFormatters';
import { useServices } from '../../Hooks/useRuntime';
import { useAccount } from '../../Hooks/useSession';
import { PRIMARY_ACTION_HEIGHT, RADII } from '../../Themes/metrics';

/** The open picker counts as focus, so that the form scrolls it into view. */
export const DateInput = ({
  field,
  input,
  error,
  onChange,
  onFocus,
  onBlur,
}) => {
  const { t, i18n } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { clock, views } = useServices();
  const { timeZone } = useAccount().employer;
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickerDate = input ?? getWorkDate(clock.now(), timeZone);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
    onFocus();
  };
  const closePicker = () => {
    setIsPickerOpen(false);
    onBlur();
  };
  const chooseDate = date => {
    closePicker();
    onChange(date);
  };

  return (
    <>
      <View
        role="group"
        aria-label={field.label}
        style={[styles.frame, error && styles.invalidFrame]}
      >
        <Touchable
          aria-expanded={isPickerOpen}
          style={styles.button}
          onPress={isPickerOpen ? closePicker : openPicker}
        >
          <Icon name="calendar-month-outline" color="textSecondary" />
          <AppText color={input ? 'text' : 'textSecondary'} style={styles.text}>
            {input ? formatFullDate(input) : t('form.chooseDate')}
          </AppText>
        </Touchable>
        {input && !field.required && (
          <IconButton
            icon="close"
            label={t('form.clearDate')}
            onPress={() => chooseDate(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <>
          <views.DatePicker
            value={pickerDate}
            language={i18n.language}
            onChange={chooseDate}
            onDismiss={closePicker}
          />
          {/* The iOS calendar does not report a tap on the day that it opened on. */}
          <Button
            isCompact
            variant="secondary"
            title={t('form.confirmDate', { date: formatFullDate(pickerDate) })}
            onPress={() => chooseDate(pickerDate)}
          />
        </>
      )}
      <FieldError message={error} />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: PRIMARY_ACTION_HEIGHT,
    backgroundColor: colors.card,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  invalidFrame: { borderColor: colors.danger },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingHorizontal: 14,
  },
  text: { flexShrink: 1 },
}));
