// Shared by the inputs and by static text, so that both lay a note out alike.
import {StyleSheet} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';

export const CHECKBOX = {size: 20, gap: 12};
export const BULLET = {size: 6, margin: 7, gap: 19};
export const QUOTE = {borderWidth: 3, gap: 12};
export const BLOCK_GAP = 12;

export const blockStyles = StyleSheet.create({
  gap: {height: BLOCK_GAP},
  text: {paddingVertical: 8, paddingHorizontal: TEXT_MARGIN},
});
