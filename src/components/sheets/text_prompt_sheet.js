import {useState} from 'react';
import {getUserMessage} from '../../utils/errors';
import {TextField} from '../controls/text_field';
import {FormSheet} from './form_sheet';

/**
 * Asks for one value and passes it to `onSubmit`. If that throws, the sheet
 * stays open with the error beside the field.
 */
export function TextPromptSheet({
  title,
  initialValue = '',
  submitLabel = 'Save',
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitValue() {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(value);
      onClose(value);
    } catch (error) {
      setErrorMessage(getUserMessage(error, 'Couldn’t save that. Try again.'));
      setIsSubmitting(false);
    }
  }

  function changeValue(text) {
    setValue(text);
    setErrorMessage(null);
  }

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      isSubmitDisabled={isSubmitting}
      onSubmit={submitValue}
      onCancel={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={value}
        errorMessage={errorMessage}
        onChangeText={changeValue}
        onSubmitEditing={submitValue}
        {...fieldProps}
      />
    </FormSheet>
  );
}
