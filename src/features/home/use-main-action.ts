import { router, useFocusEffect } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';

import type { Account } from '../../core/storage/accounts';
import type { Action } from '../../ui/button';
import type { IconComponent } from '../../ui/icon';
import { useStartRun } from '../runs/start-run';
import { createSyncRequest } from '../runs/sync-request';

export interface MainAction extends Action {
  icon: IconComponent;
  isBusy?: boolean;
}

/** Returns "Archive now", or "Add account" while there is none, and the last refusal to start. */
export function useMainAction(accounts: Account[]): { mainAction: MainAction; error: unknown } {
  const { mutate, reset, isPending, error } = useStartRun();
  // A refusal such as "No connection" may no longer be true when the user comes back.
  useFocusEffect(useCallback(() => reset, [reset]));

  if (accounts.length === 0) {
    const onPress = () => router.push('/account/new');
    return { mainAction: { label: 'Add account', icon: Plus, onPress }, error: null };
  }
  return {
    mainAction: {
      label: 'Archive now',
      icon: ArrowDownToLine,
      isBusy: isPending,
      onPress: () => mutate(createSyncRequest(accounts)),
    },
    error,
  };
}
