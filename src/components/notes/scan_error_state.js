import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button} from '../controls/button';
import {EmptyState} from '../layout/empty_state';
import {useServices} from '../services_context';

/** Fills a screen when the storage root could not be read. */
export function ScanErrorState() {
  const {noteStore} = useServices();
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn’t read your notes"
      message="Nothing was changed or deleted.">
      <Button
        label="Try again"
        variant="primary"
        onPress={() => noteStore.rescan()}
      />
    </EmptyState>
  );
}
