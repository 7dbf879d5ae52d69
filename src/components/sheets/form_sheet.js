import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {TEXT_MARGIN} from '../../theme/metrics';
import {Button} from '../controls/button';
import {SheetHeader} from './sheet_header';

/** The layout of a sheet whose `children` are form fields. */
export function FormSheet({
  title,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  onCancel,
  children,
}) {
  return (
    <>
      <SheetHeader title={title} onCancel={onCancel}>
        <Button
          label={submitLabel}
          isDisabled={isSubmitDisabled}
          onPress={onSubmit}
        />
      </SheetHeader>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.fields}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: {paddingHorizontal: TEXT_MARGIN, paddingVertical: 4, gap: 14},
});
