import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { Notice } from '../ui/feedback/Notice';

export function UnencryptedNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      icon={LockOpen}
      title="Not encrypted"
      message="Anyone who gets this file can read it, including a cloud service that you save it to."
    />
  );
}
