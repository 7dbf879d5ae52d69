import {NavigationContext} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ServicesContext} from '../../src/components/services_context';
import {SheetHost} from '../../src/components/sheets/sheet_host';
import {NoteEditorScreen} from '../../src/screens/editor/NoteEditorScreen';
import {createFakeEnrichedTextInput} from '../fakes/enriched_text_input';
import {FakeMenuView} from '../fakes/menu_view';
import {createTestApp} from './create_test_app';
import {addEditorControls, NOTE_PATH, settleEditor} from './editor_actions';

// React captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

/**
 * Renders the editor alone, on a file that holds `content`. It costs a fraction
 * of renderEditor, which a test needs only to reach another screen.
 */
export async function renderEditorScreen(content, {files} = {}) {
  const app = await createTestApp({
    files: {[NOTE_PATH]: content, ...files},
    prepareDevice(device) {
      device.MenuView = FakeMenuView;
      device.EnrichedTextInput = createFakeEnrichedTextInput(device);
    },
  });
  await app.noteStore.waitForIndex();
  const editorApp = addEditorControls(app);
  let view;
  const navigation = {isFocused: () => true, goBack: () => view.unmount()};

  async function openNote() {
    view = render(
      <ServicesContext.Provider value={app.services}>
        <NavigationContext.Provider value={navigation}>
          <GestureHandlerRootView>
            <SheetHost>
              <NoteEditorScreen
                navigation={navigation}
                route={{params: {noteKey: editorApp.note.key}}}
              />
            </SheetHost>
          </GestureHandlerRootView>
        </NavigationContext.Provider>
      </ServicesContext.Provider>,
    );
    await settleEditor();
  }

  await openNote();
  return {...editorApp, openNote};
}
