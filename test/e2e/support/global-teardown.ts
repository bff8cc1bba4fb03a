import { suiteState } from './global-setup';

export default function tearDownSuite(): void {
  suiteState.metro?.stop();
}
