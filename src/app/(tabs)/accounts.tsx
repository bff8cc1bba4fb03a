import { TabScreen } from '../../ui/screen/screen';

export default function AccountsRoute() {
  return <TabScreen title="Accounts" />;
}
