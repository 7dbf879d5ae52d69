import Bold from 'lucide-react-native/icons/bold';
import Guitar from 'lucide-react-native/icons/guitar';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useLayoutWidth} from '../layout/use_layout_width';
import {useInsertActions} from './use_insert_actions';

const HEADING_BUTTONS = [
  {name: 'heading1', label: 'Heading 1', icon: Heading1},
  {name: 'heading2', label: 'Heading 2', icon: Heading2},
];
const OTHER_STYLE_BUTTONS = [
  {name: 'bold', label: 'Bold', icon: Bold},
  {name: 'italic', label: 'Italic', icon: Italic},
  {name: 'checkbox', label: 'Checklist', icon: ListChecks},
];
const MIN_WIDTH_FOR_ALL_BUTTONS = 8 * TOUCH_TARGET + 1;

function ToolbarButton({icon, color = 'text', isActive, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isActive}
      style={styles.button}
      {...touchableProps}>
      <View style={[styles.highlight, isActive && styles.activeHighlight]}>
        <Icon icon={icon} color={isActive ? 'accent' : color} />
      </View>
    </Touchable>
  );
}

export const FormatToolbar = observer(function FormatToolbar({editor}) {
  const styles = useStyles();
  const {editLink, startRecording, insertTab} = useInsertActions(editor);
  const isActive = name =>
    editor.caret.input?.activeStyles.includes(name) ?? false;
  const [width, onLayout] = useLayoutWidth();
  const isNarrow = width > 0 && width < MIN_WIDTH_FOR_ALL_BUTTONS;
  const isHeading = isActive('heading1') || isActive('heading2');

  const renderStyleButton = ({name, label, icon}) => (
    <ToolbarButton
      key={name}
      label={label}
      icon={icon}
      isActive={isActive(name)}
      onPress={() => editor.text.toggleStyle(name)}
    />
  );
  return (
    <View
      role="toolbar"
      testID="format-toolbar"
      onLayout={onLayout}
      style={styles.toolbar}>
      <View style={styles.margin} />
      {isNarrow ? (
        // One button steps through Heading 1, Heading 2 and body text.
        <ToolbarButton
          label="Heading"
          icon={isActive('heading2') ? Heading2 : Heading1}
          isActive={isHeading}
          onPress={() =>
            editor.text.toggleStyle(isHeading ? 'heading2' : 'heading1')
          }
        />
      ) : (
        HEADING_BUTTONS.map(renderStyleButton)
      )}
      {OTHER_STYLE_BUTTONS.map(renderStyleButton)}
      <ToolbarButton
        label="Link"
        icon={Link}
        isActive={isActive('link')}
        onPress={editLink}
      />
      <View style={styles.spacer}>
        <View style={styles.divider} />
      </View>
      <ToolbarButton
        label="Record"
        icon={Mic}
        color="danger"
        onPress={startRecording}
      />
      <ToolbarButton label="Insert tab" icon={Guitar} onPress={insertTab} />
      <View style={styles.margin} />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  toolbar: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  margin: {width: 6, flexShrink: 1},
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: {padding: 7, borderRadius: 8},
  activeHighlight: {backgroundColor: colors.accentTint},
  spacer: {flexGrow: 1, alignItems: 'flex-end'},
  divider: {width: 1, height: 24, backgroundColor: colors.border},
}));
