import {createContext, useState} from 'react';
import {Emitter} from '../../utils/emitter';

export const ChipViewportContext = createContext(null);

/**
 * Lets recording chips find out whether they are on screen:
 *
 *   const viewport = useChipViewport();
 *   <ChipViewportProvider value={viewport}>
 *     <View ref={viewport.viewportRef} collapsable={false}>
 *       <ScrollView onScroll={viewport.onScroll}>…</ScrollView>
 *     </View>
 *   </ChipViewportProvider>
 */
export const ChipViewportProvider = ChipViewportContext.Provider;

export function useChipViewport() {
  const [viewport] = useState(() => {
    const scrollEmitter = new Emitter();
    return {
      viewportRef: {current: null},
      scrollEmitter,
      onScroll: () => scrollEmitter.emit(),
    };
  });
  return viewport;
}
