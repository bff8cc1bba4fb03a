import fs from 'node:fs';
import path from 'node:path';
import { rootCertificates } from 'node:tls';

import type { WebSocket } from 'ws';

import { DEFAULT_SETTINGS, type ArchiveSettings } from '../../../src/core/archive/settings';
import { FakeImapServer } from '../../../test/imap-server/fake-imap-server';
import {
  APP_SOCKET_PATH,
  PANEL_SOCKET_PATH,
  type DeviceConditions,
  type PanelFunctions,
  type SeedName,
} from '../protocol';
import { startAppSession, type CallHook, type HostFunctions } from './app-session';
import { archiveSampleAccount } from './archive-sample-account';
import { MICROSOFT_IMAP_HOST, startFakeMicrosoft, type FakeMicrosoft } from './fake-microsoft';
import { createSampleMbox } from './sample-mbox';
import { addSampleUser, SAMPLE_LOGIN } from './sample-users';
import { serveRpc } from './serve-rpc';
import { createSimulatedPhone, NORMAL_CONDITIONS } from './simulated-phone';
import { startWebServer } from './web-server';

export interface ListeningPorts {
  web: number;
  imap: number;
}

export interface PreviewHostOptions {
  dataDirectory: string;
  metroUrl: string;
  hasFastRefresh: boolean;
  /** If false, the app reaches only the host's own servers and `loopbackServers`. */
  hasInternetAccess: boolean;
  /** Other servers that the app may reach and trusts, such as Dovecot. */
  loopbackServers?: { port: number; caCertificate?: string }[];
  /** The default is any free ports. */
  listeningPorts?: ListeningPorts;
  settings?: Partial<ArchiveSettings>;
}

export interface PreviewHost extends PanelFunctions {
  origin: string;
  listeningPorts: ListeningPorts;
  sampleServer: FakeImapServer;
  microsoft: FakeMicrosoft;
  /** Null removes the hook. */
  setCallHook(hook: CallHook | null): void;
  stop(): Promise<void>;
}

export async function startPreviewHost(options: PreviewHostOptions): Promise<PreviewHost> {
  const { dataDirectory, loopbackServers = [], listeningPorts = { web: 0, imap: 0 } } = options;
  const phoneDirectory = path.join(dataDirectory, 'phone');
  // After a restart, the server must hold the messages whose UIDs the archive recorded.
  const seedNamePath = path.join(phoneDirectory, 'seed-name');

  const sampleServer = new FakeImapServer();
  const savedSeedName = fs.existsSync(seedNamePath) ? fs.readFileSync(seedNamePath, 'utf8') : null;
  addSampleUser(sampleServer, (savedSeedName ?? 'typical') as SeedName);
  const sampleAddress = await sampleServer.listen(listeningPorts.imap);
  const sampleAccount = { host: sampleAddress.host, port: sampleAddress.port, ...SAMPLE_LOGIN };
  const microsoft = await startFakeMicrosoft();

  const servers = [sampleAddress, ...loopbackServers];
  const settings = { ...DEFAULT_SETTINGS, ...microsoft.settings, ...options.settings };
  const conditions = { ...NORMAL_CONDITIONS };
  let stopApp: (() => void) | undefined;
  let callHook: CallHook | null = null;

  const createPhone = (phoneConditions: DeviceConditions) =>
    createSimulatedPhone({
      directory: phoneDirectory,
      conditions: phoneConditions,
      trustedCertificates: [
        ...servers.flatMap(({ caCertificate }) => caCertificate ?? []),
        ...(options.hasInternetAccess ? rootCertificates : []),
      ],
      networkPolicy: {
        hasInternetAccess: options.hasInternetAccess,
        allowedPorts: [...servers.map(({ port }) => port), microsoft.imapPort, microsoft.tokenPort],
        fakePortsByHost: new Map([[MICROSOFT_IMAP_HOST, microsoft.imapPort]]),
      },
    });

  // A phone runs one instance of an app, so a new page ends the previous one.
  function startApp(socket: WebSocket): void {
    stopApp?.();
    const phone = createPhone(conditions);
    const { fileSystem } = phone.ports;
    const hostFunctions: HostFunctions = {
      getEnvironment: () => ({
        dataDirectory: fileSystem.dataDirectory,
        cacheDirectory: fileSystem.cacheDirectory,
        settings,
        textScale: conditions.textScale,
      }),
      requestAuthorization: (request) => Promise.resolve(microsoft.authorize(request)),
    };
    stopApp = startAppSession(socket, phone, hostFunctions, (...call) => callHook?.(...call));
  }

  async function resetDevice(seedName: SeedName): Promise<void> {
    stopApp?.();
    await fs.promises.rm(phoneDirectory, { recursive: true, force: true });
    addSampleUser(sampleServer, seedName);
  }

  const panelFunctions: PanelFunctions = {
    getSampleAccount: () => sampleAccount,
    getConditions: () => conditions,
    setConditions: (changes) => void Object.assign(conditions, changes),
    resetDevice: () => resetDevice('typical'),
    async seedArchive(seedName) {
      await resetDevice(seedName);
      await archiveSampleAccount(createPhone(NORMAL_CONDITIONS).ports, sampleAccount);
      fs.writeFileSync(seedNamePath, seedName);
    },
    createSampleMbox,
  };

  const webServer = await startWebServer({
    port: listeningPorts.web,
    metroUrl: options.metroUrl,
    hasFastRefresh: options.hasFastRefresh,
    socketHandlers: new Map([
      [APP_SOCKET_PATH, startApp],
      [PANEL_SOCKET_PATH, (socket) => void serveRpc(socket, panelFunctions)],
    ]),
  });

  return {
    ...panelFunctions,
    origin: webServer.origin,
    listeningPorts: { web: webServer.port, imap: sampleAddress.port },
    sampleServer,
    microsoft,
    setCallHook: (hook) => void (callHook = hook),
    async stop() {
      stopApp?.();
      await Promise.all([webServer.stop(), sampleServer.close(), microsoft.stop()]);
    },
  };
}
