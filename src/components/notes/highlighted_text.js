import {Text} from 'react-native';
import {splitAtMatches} from '../../formats/search/excerpt';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';

/** Shows `text`, with the occurrences of the search `terms` marked. */
export function HighlightedText({text, terms, ...textProps}) {
  const styles = useStyles();
  const segments = splitAtMatches(text, terms);
  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createStyleHook(colors => ({
  match: {
    color: colors.accent,
    backgroundColor: colors.accentTint,
    fontWeight: '600',
  },
}));
