import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import {
  findPresetByAddress,
  getPreset,
  PROVIDER_PRESETS,
} from '../../../core/archive/server/providers';
import type { Provider } from '../../../core/storage/accounts';
import { getServerValues, type AccountFormValues, type ServerValues } from './form-values';

export type AccountForm = UseFormReturn<AccountFormValues>;
export type ServerChoice = ReturnType<typeof useServerChoice>;

const SERVER_FIELDS = ['provider', 'authMethod', 'host', 'port'] as const;

/** Returns the handlers that fill in the provider, sign-in method, host and port. */
export function useServerChoice(form: AccountForm) {
  /** The host that the address selected, as opposed to a tile or the user's typing. */
  const derivedHost = useRef<string | null>(null);

  function setServerValues(values: ServerValues): void {
    for (const name of SERVER_FIELDS) form.setValue(name, values[name], { shouldDirty: true });
    form.clearErrors(['host', 'port']);
    derivedHost.current = null;
  }

  return {
    chooseProvider: (provider: Provider) => {
      const values = form.getValues();
      if (provider === values.provider) return;
      const isHostTyped = !getPreset(values).hosts.includes(values.host);
      setServerValues(
        provider === 'imap' && isHostTyped
          ? { ...values, provider }
          : getServerValues(PROVIDER_PRESETS[provider]),
      );
    },

    /** Only Microsoft's own host may receive its access tokens, and that host takes no password. */
    chooseExchangeMethod: (authMethod: ServerValues['authMethod']) => {
      if (authMethod === form.getValues('authMethod')) return;
      const microsoftValues = getServerValues(PROVIDER_PRESETS.exchange);
      setServerValues(
        authMethod === 'oauth' ? microsoftValues : { ...microsoftValues, authMethod, host: '' },
      );
    },

    /** Also withdraws its host, because "@me.com" is typed on the way to "@me.com.example". */
    deriveFromAddress: (address: string) => {
      const { provider, host } = form.getValues();
      const isDerived = host === derivedHost.current;
      if (!isDerived && (host !== '' || provider !== 'imap')) return;
      const preset = findPresetByAddress(address);
      if (preset === null && !isDerived) return;
      setServerValues(getServerValues(preset ?? PROVIDER_PRESETS.imap));
      derivedHost.current = preset?.hosts[0] ?? null;
    },
  };
}
