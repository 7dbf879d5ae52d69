import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {MAX_CAPO, MAX_TEMPO_BPM, MIN_TEMPO_BPM} from '../../formats/tabs/tab';
import {countDroppedFrets} from '../../formats/tabs/tab_retuning';
import {getTuningName} from '../../formats/tabs/tunings';
import {CARD_MARGIN, TEXT_MARGIN, TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {formatCount} from '../../utils/plural';
import {AppText} from '../controls/app_text';
import {AppTextInput} from '../controls/app_text_input';
import {FieldError} from '../controls/field_error';
import {Icon} from '../controls/icon';
import {Menu} from '../controls/menu';
import {Touchable} from '../controls/touchable';
import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {TuningSheet} from './tuning_sheet';

const TEMPO_DIGIT_COUNT = String(MAX_TEMPO_BPM).length;

function formatCapo(capo) {
  return capo === 0 ? 'No capo' : `Capo ${capo}`;
}

function PickerFace({text}) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <AppText variant="secondary" isCompact>
        {text}
      </AppText>
      <Icon icon={ChevronDown} size={16} color="textSecondary" />
    </View>
  );
}

function TuningPicker({editor, tuning}) {
  const {dialogs} = useServices();
  const showSheet = useShowSheet();
  const styles = useStyles();

  async function pickTuning() {
    editor.endEntry();
    const newTuning = await showSheet(TuningSheet, {tuning});
    if (!newTuning) {
      return;
    }
    const tab = editor.draft.toTab();
    const droppedCount = countDroppedFrets(tab.columns, tab.tuning, newTuning);
    const isConfirmed =
      droppedCount === 0 ||
      (await dialogs.confirm({
        title: `Change to ${newTuning.length} strings?`,
        message: `This removes ${formatCount(droppedCount, 'fret')} on strings that the new tuning doesn’t have.`,
        confirmLabel: 'Change tuning',
        isDestructive: true,
      }));
    if (isConfirmed) {
      editor.setTuning(newTuning);
    }
  }

  const name = getTuningName(tuning);
  return (
    <Touchable
      label={`Tuning, ${name}`}
      style={styles.target}
      onPress={pickTuning}>
      <PickerFace text={name} />
    </Touchable>
  );
}

function CapoPicker({editor, capo}) {
  const styles = useStyles();
  const actions = Array.from({length: MAX_CAPO + 1}, (_, fret) => ({
    title: formatCapo(fret),
    isChecked: fret === capo,
    onPress: () => editor.setCapo(fret),
  }));
  return (
    <Menu label={formatCapo(capo)} actions={actions} style={styles.target}>
      <PickerFace text={formatCapo(capo)} />
    </Menu>
  );
}

function TempoField({value, hasError, ...inputProps}) {
  const styles = useStyles();
  const inputRef = useRef(null);
  return (
    <Pressable
      accessible={false}
      testID="input-target"
      style={styles.target}
      onPress={() => inputRef.current.focus()}>
      <View style={[styles.pill, hasError && styles.invalid]}>
        <View>
          {/* A text input does not size itself, so this invisible copy does. */}
          <AppText
            aria-hidden
            variant="secondary"
            isStrong
            isCompact
            style={styles.tempoSizer}>
            {value.padEnd(2, '0')}
          </AppText>
          <AppTextInput
            ref={inputRef}
            label="Tempo in beats per minute"
            variant="secondary"
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={TEMPO_DIGIT_COUNT + 1}
            isCompact
            value={value}
            style={styles.tempo}
            {...inputProps}
          />
        </View>
        <AppText aria-hidden variant="secondary" isCompact>
          bpm
        </AppText>
      </View>
    </Pressable>
  );
}

/** The tuning, tempo and capo of the tab in `editor`. */
export const TabSettings = observer(function TabSettings({editor}) {
  const styles = useStyles();
  const {fields} = editor.draft;
  const [lastInput, setLastInput] = useState(null);
  const [isTyping, setIsTyping] = useState(false);
  // Any later change of the fields, such as an undo, replaces the typed text.
  const input = lastInput?.fields === fields ? lastInput : null;
  const isIncomplete = isTyping && input?.text.length < TEMPO_DIGIT_COUNT;
  const hasError = input?.isValid === false && !isIncomplete;

  function changeTempo(text) {
    const isValid = editor.enterTempo(text);
    setLastInput({text, isValid, fields: editor.draft.fields});
    setIsTyping(true);
  }

  function endTyping() {
    editor.endEntry();
    setIsTyping(false);
  }

  return (
    <View style={styles.settings}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}>
        <TuningPicker editor={editor} tuning={fields.tuning} />
        <TempoField
          value={input?.text ?? String(fields.tempoBpm)}
          hasError={hasError}
          onChangeText={changeTempo}
          onBlur={endTyping}
        />
        <CapoPicker editor={editor} capo={fields.capo} />
      </ScrollView>
      {hasError && (
        <FieldError
          message={`Tempo goes from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM} bpm.`}
          isCompact
          style={styles.error}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  settings: {paddingBottom: 6},
  row: {paddingHorizontal: CARD_MARGIN, gap: 8},
  target: {height: TOUCH_TARGET, justifyContent: 'center'},
  pill: {
    height: 36,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: {borderColor: colors.danger},
  tempoSizer: {paddingHorizontal: 2, opacity: 0},
  tempo: {
    ...StyleSheet.absoluteFill,
    padding: 0,
    fontWeight: '600',
    textAlign: 'center',
  },
  error: {paddingHorizontal: TEXT_MARGIN},
}));
