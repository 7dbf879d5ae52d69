import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BetweenVerticalStart from 'lucide-react-native/icons/between-vertical-start';
import Copy from 'lucide-react-native/icons/copy';
import Delete from 'lucide-react-native/icons/delete';
import SeparatorVertical from 'lucide-react-native/icons/separator-vertical';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MUTED_FRET, TECHNIQUES} from '../../formats/tabs/tab';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {getCellLabel} from './cell_label';
import {PadAction, PadKey} from './pad_key';

const KEY_ROW_HEIGHT = 50;

/** Returns a press handler that runs `command`, then announces the selected cell. */
function createHandler({draft}, command) {
  return () => {
    command();
    AccessibilityInfo.announceForAccessibility(
      getCellLabel(draft.selectedColumn, draft.selection),
    );
  };
}

// Each row observes a computed value, so entering a fret redraws no key.
const ColumnActions = observer(function ColumnActions({editor}) {
  const styles = useStyles();
  const hasBarLine = computed(() => editor.draft.selectedColumn.barLine).get();
  const canRemove = computed(() => editor.canRemoveColumn).get();
  return (
    <View style={styles.row}>
      <PadAction
        caption="Add column"
        icon={BetweenVerticalStart}
        onPress={createHandler(editor, () => editor.addColumn())}
      />
      <PadAction
        caption="Remove"
        label="Remove column"
        icon={SquareMinus}
        isDisabled={!canRemove}
        onPress={createHandler(editor, () => editor.removeColumn())}
      />
      <PadAction
        caption="Bar line"
        icon={SeparatorVertical}
        isActive={hasBarLine}
        onPress={createHandler(editor, () => editor.toggleBarLine())}
      />
      <PadAction
        caption="Copy bar"
        icon={Copy}
        onPress={createHandler(editor, () => editor.copyBar())}
      />
    </View>
  );
});

const TechniqueKeys = observer(function TechniqueKeys({editor}) {
  const activeName = computed(
    () => editor.draft.selectedColumn.technique,
  ).get();
  return (
    <>
      {Object.entries(TECHNIQUES).map(([name, {label, symbol}]) => (
        <PadKey
          key={name}
          label={label}
          symbol={symbol}
          variant="tinted"
          isActive={name === activeName}
          onPress={createHandler(editor, () => editor.toggleTechnique(name))}
        />
      ))}
      <PadKey
        label="Mute"
        symbol={MUTED_FRET}
        variant="tinted"
        onPress={createHandler(editor, () => editor.toggleMute())}
      />
    </>
  );
});

function DigitKeys({editor, digits}) {
  return digits.map(digit => (
    <PadKey
      key={digit}
      label={`Digit ${digit}`}
      symbol={digit}
      onPress={createHandler(editor, () => editor.enterDigit(digit))}
    />
  ));
}

/** The keys of the tab editor. `isCompact` shrinks them to the smallest target. */
export function FretPad({editor, isCompact}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 4);
  const rowStyle = [
    styles.row,
    {height: isCompact ? TOUCH_TARGET : KEY_ROW_HEIGHT},
  ];
  return (
    <View style={[styles.pad, !isCompact && styles.spacious, {paddingBottom}]}>
      <ColumnActions editor={editor} />
      <View style={rowStyle}>
        <TechniqueKeys editor={editor} />
      </View>
      <View style={rowStyle}>
        <DigitKeys editor={editor} digits={[1, 2, 3, 4, 5]} />
        <PadKey
          label="Clear"
          icon={Delete}
          onPress={createHandler(editor, () => editor.clearCell())}
        />
      </View>
      <View style={rowStyle}>
        <DigitKeys editor={editor} digits={[6, 7, 8, 9, 0]} />
        <PadKey
          label="Next column"
          icon={ArrowRight}
          variant="accent"
          onPress={createHandler(editor, () => editor.selectNextColumn())}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  pad: {
    paddingTop: 2,
    paddingHorizontal: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  spacious: {paddingTop: 6, paddingHorizontal: 9},
  row: {flexDirection: 'row'},
}));
