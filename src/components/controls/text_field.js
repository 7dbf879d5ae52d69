import {View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from './app_text';
import {AppTextInput} from './app_text_input';
import {FieldError} from './field_error';

/** A form field with its label above and its error below. */
export function TextField({label, errorMessage, ...inputProps}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textSecondary" isStrong>
        {label}
      </AppText>
      <AppTextInput
        label={label}
        style={[styles.input, errorMessage && styles.invalid]}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {gap: 6},
  input: {
    minHeight: 48,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: {borderColor: colors.danger},
}));
