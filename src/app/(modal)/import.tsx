import { CANCEL_ACTION, StackScreen } from '../../ui/screen/screen';

export default function ImportRoute() {
  return <StackScreen title="Import mbox" leadingAction={CANCEL_ACTION} />;
}
