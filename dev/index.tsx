import '@expo/metro-runtime';
import './preview/browser/phone.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '../src/app-root';
import { TextScaleContext } from '../src/ui/theme';
import { connectToHost } from './preview/browser/connect-to-host';
import { createPreviewServices } from './preview/browser/preview-services';
import { socketEvents } from './preview/browser/remote-ports';
import { installSystemFont } from './preview/browser/system-font';
import { APP_SOCKET_PATH, type AppFunctions } from './preview/protocol';

async function startApp(): Promise<void> {
  const host = await connectToHost<AppFunctions>(APP_SOCKET_PATH, socketEvents);
  const environment = await host.getEnvironment();
  const services = createPreviewServices(host, environment);

  installSystemFont(document);
  registerRootComponent(() => (
    <TextScaleContext value={environment.textScale}>
      <AppRoot services={services} />
    </TextScaleContext>
  ));
}

void startApp();
