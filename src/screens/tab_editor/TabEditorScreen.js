import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/layout/empty_state';
import {NavigationBar} from '../../components/layout/navigation_bar';
import {Screen} from '../../components/layout/screen';
import {useColors} from '../../theme/theme_context';
import {getUserMessage} from '../../utils/errors';
import {OpenTabScreen} from './OpenTabScreen';
import {useTabDocument} from './use_tab_document';

export function TabEditorScreen({navigation, route}) {
  const {tabDocument, error, retry} = useTabDocument(route.params);
  const colors = useColors();
  const goBack = () => navigation.goBack();

  if (tabDocument) {
    return <OpenTabScreen tabDocument={tabDocument} onDone={goBack} />;
  }
  return (
    <Screen
      header={
        <NavigationBar>
          <Button label="Done" onPress={goBack} />
        </NavigationBar>
      }>
      {error ? (
        <EmptyState
          icon={TriangleAlert}
          title="Can’t open this tab"
          message={getUserMessage(error, 'Couldn’t read this tab’s file.')}>
          <Button label="Try again" variant="secondary" onPress={retry} />
        </EmptyState>
      ) : (
        <ActivityIndicator
          aria-label="Opening tab"
          color={colors.textSecondary}
          style={styles.spinner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({spinner: {flex: 1}});
