import { makeStyles } from '@rneui/themed';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceTile } from '../../Components/ChoiceTile';
import { FieldError } from '../../Components/FieldError';

/** A second tap on the chosen option clears an optional field. */
function getNextChoice({ field, input, option }) {
  return input === option && !field.required ? null : option;
}

export const YesNoInput = ({ field, input, error, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label={field.label} style={styles.row}>
        {[true, false].map(option => (
          <ChoiceTile
            key={String(option)}
            icon={input === option ? 'check' : null}
            label={t(option ? 'form.yes' : 'form.no')}
            isSelected={input === option}
            style={[styles.halfTile, error && styles.invalidTile]}
            onPress={() => onChange(getNextChoice({ field, input, option }))}
          />
        ))}
      </View>
      <FieldError message={error} />
    </>
  );
};

export const SingleChoiceInput = ({ field, input, error, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={field.label} style={styles.column}>
      {uniq(field.options).map(option => (
        <ChoiceTile
          key={option}
          icon={input === option ? 'radiobox-marked' : 'radiobox-blank'}
          label={option}
          isSelected={input === option}
          style={error && styles.invalidTile}
          onPress={() => onChange(getNextChoice({ field, input, option }))}
        />
      ))}
      <FieldError message={error} />
    </View>
  );
};

export const MultiChoiceInput = ({ field, input, error, onChange }) => {
  const styles = useStyles();
  return (
    <View role="group" aria-label={field.label} style={styles.column}>
      {uniq(field.options).map(option => {
        const isSelected = Boolean(input?.includes(option));
        return (
          <ChoiceTile
            key={option}
            role="checkbox"
            icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            label={option}
            isSelected={isSelected}
            style={error && styles.invalidTile}
            onPress={() => onChange(xor(input, [option]))}
          />
        );
      })}
      <FieldError message={error} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8 },
  column: { gap: 8 },
  halfTile: { flex: 1, justifyContent: 'center' },
  invalidTile: { borderColor: colors.danger },
}));
