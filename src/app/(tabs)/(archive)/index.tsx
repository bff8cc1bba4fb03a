import { TabScreen } from '../../../ui/screen/screen';

export default function ArchiveRoute() {
  return <TabScreen title="Archive" />;
}
