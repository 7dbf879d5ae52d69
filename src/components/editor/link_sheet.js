import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isWebUrl} from '../../formats/web_urls';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {FormSheet} from '../sheets/form_sheet';
import {useOpenUrl} from './use_open_url';

const URL_ERROR = 'Enter a link that starts with http:// or https://';

/**
 * Adds or edits the link of `range`, which is {text, url}. It closes with the
 * new {text, url}, whose url is null when the link was removed.
 */
export function LinkSheet({range, onClose}) {
  const openUrl = useOpenUrl();
  const isNew = range.url === null;
  const [url, setUrl] = useState(
    range.url ?? (isWebUrl(range.text) ? range.text : ''),
  );
  const [text, setText] = useState(range.text);
  const [errorMessage, setErrorMessage] = useState(null);

  function submitLink() {
    const trimmedUrl = url.trim();
    if (isWebUrl(trimmedUrl)) {
      onClose({url: trimmedUrl, text: text.trim() === '' ? trimmedUrl : text});
    } else {
      setErrorMessage(URL_ERROR);
    }
  }

  function changeUrl(value) {
    setUrl(value);
    setErrorMessage(null);
  }

  const submitProps = {
    returnKeyType: 'done',
    submitBehavior: 'submit',
    onSubmitEditing: submitLink,
  };
  return (
    <FormSheet
      title={isNew ? 'Add link' : 'Edit link'}
      submitLabel={isNew ? 'Insert' : 'Save'}
      onSubmit={submitLink}
      onCancel={onClose}>
      <TextField
        label="URL"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={isNew}
        value={url}
        errorMessage={errorMessage}
        onChangeText={changeUrl}
        {...submitProps}
      />
      <TextField
        label="Display text"
        placeholder="Optional"
        value={text}
        onChangeText={setText}
        {...submitProps}
      />
      {!isNew && (
        <View style={styles.buttons}>
          <Button
            label="Open link"
            variant="secondary"
            onPress={() => openUrl(range.url)}
          />
          <Button
            label="Remove link"
            variant="danger"
            onPress={() => onClose({text: range.text, url: null})}
          />
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
