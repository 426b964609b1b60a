import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export const SearchField = ({ placeholder, onClose, ...textFieldProps }) => {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      aria-label={placeholder}
      placeholder={placeholder}
      icon="magnify"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        <IconButton
          icon="close"
          label={t('common.closeSearch')}
          onPress={onClose}
        />
      }
      {...textFieldProps}
    />
  );
};
