import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The system's picker works in the phone's time zone, so both conversions use that zone. */
export const DatePicker = ({ value, language, onChange, onDismiss }) => {
  // Android resets the open dialog to `value` whenever a callback's identity changes.
  const callbacksRef = useRef({ onChange, onDismiss });

  const handleValueChange = useCallback(
    (_event, date) =>
      callbacksRef.current.onChange(moment(date).format(DATE_FORMAT)),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);

  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      value={moment(value, DATE_FORMAT).toDate()}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
};
