import {LargeHeader} from '../../components/layout/large_header';
import {Screen} from '../../components/layout/screen';

export function OrphanMediaScreen() {
  return <Screen header={<LargeHeader title="Unused" />} />;
}
