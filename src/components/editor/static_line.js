import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {Text, View} from 'react-native';
import {toDisplayLine} from '../../formats/markdown/display_lines';
import {isHeading} from '../../formats/markdown/line';
import {isPlainRun} from '../../formats/markdown/runs';
import {linkBareUrls} from '../../formats/web_urls';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {TEXT_STYLES} from '../../theme/typography';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {BULLET, CHECKBOX, QUOTE} from './line_metrics';

const LINE_HEIGHT = TEXT_STYLES.body.lineHeight;

function StyledRun({run, onOpenUrl}) {
  const styles = useStyles();
  const {text, isBold, isItalic, url} = run;
  const linkProps = url && {role: 'link', onPress: () => onOpenUrl(url)};
  return (
    <Text
      style={[
        isBold && styles.bold,
        isItalic && styles.italic,
        url && styles.link,
      ]}
      {...linkProps}>
      {text}
    </Text>
  );
}

function RunsText({runs, onOpenUrl, ...textProps}) {
  const shownRuns = linkBareUrls(runs);
  return (
    <AppText variant="body" {...textProps}>
      {shownRuns.length === 0 && ' '}
      {shownRuns.map((run, index) =>
        isPlainRun(run) ? (
          run.text
        ) : (
          <StyledRun key={index} run={run} onOpenUrl={onOpenUrl} />
        ),
      )}
    </AppText>
  );
}

function ChecklistItem({line, onToggle, onOpenUrl}) {
  const styles = useStyles();
  const {isChecked, runs, text} = line;
  const content = (
    <>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} color="onAccent" size={16} />}
      </View>
      <RunsText
        runs={runs}
        onOpenUrl={onOpenUrl}
        color={isChecked ? 'textSecondary' : 'text'}
        style={styles.itemText}
      />
    </>
  );
  // A screen reader does not enter the row, so its links are its actions.
  const linkActions = linkBareUrls(runs)
    .filter(run => run.url)
    .map(run => ({name: run.url, label: `Open ${run.text}`}));
  return onToggle ? (
    <Touchable
      role="checkbox"
      label={text}
      aria-checked={isChecked}
      onPress={onToggle}
      accessibilityActions={linkActions}
      onAccessibilityAction={({nativeEvent}) =>
        onOpenUrl(nativeEvent.actionName)
      }
      style={[styles.row, styles.toggleRow]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/**
 * One line drawn with Text. Links open through `onOpenUrl(url)` and a checkbox
 * toggles through `onToggle(lineIndex)`, if that is given.
 */
export const StaticLine = memo(function StaticLine({
  line,
  lineIndex,
  onToggle,
  onOpenUrl,
}) {
  const styles = useStyles();
  const {type, runs, number} = toDisplayLine(line);
  const textProps = {runs, onOpenUrl};

  if (isHeading(type)) {
    return <RunsText {...textProps} variant={type} role="heading" />;
  }
  switch (type) {
    case 'checkbox':
      return (
        <ChecklistItem
          line={line}
          onOpenUrl={onOpenUrl}
          onToggle={onToggle && (() => onToggle(lineIndex))}
        />
      );
    case 'bullet':
    case 'numbered':
      return (
        <View style={styles.row}>
          {type === 'bullet' ? (
            <View style={styles.bullet} />
          ) : (
            <AppText variant="body" color="textSecondary" style={styles.number}>
              {`${number}.`}
            </AppText>
          )}
          <RunsText {...textProps} style={styles.itemText} />
        </View>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <RunsText {...textProps} color="textSecondary" />
        </View>
      );
    default:
      return <RunsText {...textProps} />;
  }
});

const useStyles = createStyleHook(colors => ({
  bold: {fontWeight: '700'},
  italic: {fontStyle: 'italic'},
  link: {color: colors.accent, textDecorationLine: 'underline'},
  row: {flexDirection: 'row'},
  toggleRow: {paddingVertical: (TOUCH_TARGET - LINE_HEIGHT) / 2},
  itemText: {flex: 1},
  box: {
    width: CHECKBOX.size,
    height: CHECKBOX.size,
    marginTop: (LINE_HEIGHT - CHECKBOX.size) / 2,
    marginRight: CHECKBOX.gap,
    borderWidth: 1.5,
    borderRadius: 5,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: {borderColor: colors.accent, backgroundColor: colors.accent},
  bullet: {
    width: BULLET.size,
    height: BULLET.size,
    marginTop: (LINE_HEIGHT - BULLET.size) / 2,
    marginLeft: BULLET.margin,
    marginRight: BULLET.gap,
    borderRadius: BULLET.size / 2,
    backgroundColor: colors.textSecondary,
  },
  number: {minWidth: CHECKBOX.size + CHECKBOX.gap, paddingRight: 6},
  quote: {
    paddingLeft: QUOTE.gap,
    borderLeftWidth: QUOTE.borderWidth,
    borderLeftColor: colors.inactive,
  },
}));
