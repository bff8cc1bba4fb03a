import { createContext, useContext } from 'react';

import type { ArchiveSettings } from '../core/archive/settings';
import type { Ports } from '../core/ports/ports';
import type { Device } from './device';

/** What an entry point hands to the app. */
export interface Services {
  ports: Ports;
  device: Device;
  settings: ArchiveSettings;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
