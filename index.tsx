import { registerRootComponent } from 'expo';

import { AppRoot } from './src/app-root';
import { createNativeServices } from './src/native/create-native-services';

const services = createNativeServices();

registerRootComponent(function App() {
  return <AppRoot services={services} />;
});
