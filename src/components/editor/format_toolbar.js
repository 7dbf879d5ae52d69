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
import {useInsertActions} from './use_insert_actions';

const STYLE_BUTTONS = [
  {name: 'heading1', label: 'Heading 1', icon: Heading1},
  {name: 'heading2', label: 'Heading 2', icon: Heading2},
  {name: 'bold', label: 'Bold', icon: Bold},
  {name: 'italic', label: 'Italic', icon: Italic},
  {name: 'checkbox', label: 'Checklist', icon: ListChecks},
];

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
  return (
    <View role="toolbar" style={styles.toolbar}>
      {STYLE_BUTTONS.map(({name, label, icon}) => (
        <ToolbarButton
          key={name}
          label={label}
          icon={icon}
          isActive={isActive(name)}
          onPress={() => editor.text.toggleStyle(name)}
        />
      ))}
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
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  toolbar: {
    height: 48,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlight: {padding: 7, borderRadius: 8},
  activeHighlight: {backgroundColor: colors.accentTint},
  spacer: {flexGrow: 1, paddingHorizontal: 2, alignItems: 'flex-end'},
  divider: {width: 1, height: 24, backgroundColor: colors.border},
}));
