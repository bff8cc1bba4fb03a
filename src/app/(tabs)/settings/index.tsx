import { TabScreen } from '../../../ui/screen/screen';

export default function SettingsRoute() {
  return <TabScreen title="Settings" />;
}
