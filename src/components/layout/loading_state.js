import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme/theme_context';
import {EmptyState} from './empty_state';

/** Fills a screen whose content is on its way. */
export function LoadingState({message}) {
  const {accent} = useColors();
  return (
    <EmptyState
      illustration={<ActivityIndicator size="large" color={accent} />}
      message={message}
    />
  );
}
