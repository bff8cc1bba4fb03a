import type { PropsWithChildren, ReactNode } from 'react';

import type { Account } from '../../core/storage/accounts';
import { StackScreen } from '../../ui/screen/screen';

interface FreeUpSpaceFrameProps extends PropsWithChildren {
  account?: Account;
  footer?: ReactNode;
}

export function FreeUpSpaceFrame({ account, footer, children }: FreeUpSpaceFrameProps) {
  return (
    <StackScreen title="Free up space" subtitle={account?.username} footer={footer} isFooterRaised>
      {children}
    </StackScreen>
  );
}
