import {createContext, useCallback, useContext, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {createId} from '../../utils/ids';
import {Sheet} from './sheet';

const ShowSheetContext = createContext(null);

/**
 * Returns showSheet(Content, props, sheetProps), which shows Content in a
 * Sheet. Content also receives onClose(result). The promise resolves after the
 * sheet has closed: to that result, or to null if the user dismissed it.
 */
export function useShowSheet() {
  return useContext(ShowSheetContext);
}

function HostedSheet({Content, props, sheetProps, onClosed}) {
  const [isOpen, setIsOpen] = useState(true);
  const resultRef = useRef(null);

  const close = useCallback((result = null) => {
    resultRef.current = result;
    setIsOpen(false);
  }, []);

  return (
    <Sheet
      {...sheetProps}
      isOpen={isOpen}
      onClosed={() => onClosed(resultRef.current)}>
      <Content {...props} onClose={close} />
    </Sheet>
  );
}

export function SheetHost({children}) {
  const [sheets, setSheets] = useState([]);

  const showSheet = useCallback((Content, props, sheetProps) => {
    KeyboardController.dismiss();
    return new Promise(resolve => {
      const id = createId();
      const onClosed = result => {
        setSheets(current => current.filter(sheet => sheet.id !== id));
        resolve(result);
      };
      setSheets(current => [
        ...current,
        {id, Content, props, sheetProps, onClosed},
      ]);
    });
  }, []);

  return (
    <ShowSheetContext.Provider value={showSheet}>
      <View
        aria-hidden={sheets.length > 0}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {sheets.map(({id, ...sheet}) => (
        <HostedSheet key={id} {...sheet} />
      ))}
    </ShowSheetContext.Provider>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
