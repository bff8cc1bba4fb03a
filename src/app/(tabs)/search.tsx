import { TabScreen } from '../../ui/screen/screen';

export default function SearchRoute() {
  return <TabScreen title="Search" />;
}
