import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {Banner} from '../messages/banner_list';
import {useServices} from '../services_context';

/** Says why a note cannot be edited, and offers an editable copy. */
export const ReadOnlyBanner = observer(function ReadOnlyBanner({noteDocument}) {
  const {messageStore} = useServices();
  const navigation = useNavigation();

  async function editCopy() {
    try {
      const copy = await noteDocument.createEditableCopy();
      navigation.replace('NoteEditor', {noteKey: copy.key});
    } catch (error) {
      messageStore.showError(error, 'Couldn’t make a copy.');
    }
  }

  return (
    noteDocument.readOnlyReason && (
      <Banner
        text={noteDocument.readOnlyReason}
        actions={[{label: 'Edit a copy', onPress: editCopy}]}
      />
    )
  );
});
