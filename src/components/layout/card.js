import {View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';

export function Card({style, ...viewProps}) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
