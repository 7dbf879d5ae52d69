import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {IconButton} from '../controls/icon_button';

export const HistoryButtons = observer(function HistoryButtons({draft}) {
  const canUndo = computed(() => draft.undoStack.length > 0).get();
  const canRedo = computed(() => draft.redoStack.length > 0).get();
  return (
    <>
      <IconButton
        label="Undo"
        icon={Undo2}
        color={canUndo ? 'accent' : 'textSecondary'}
        isDisabled={!canUndo}
        onPress={() => draft.undo()}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        color={canRedo ? 'accent' : 'textSecondary'}
        isDisabled={!canRedo}
        onPress={() => draft.redo()}
      />
    </>
  );
});
