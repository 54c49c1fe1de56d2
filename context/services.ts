import type { ComponentType } from 'react';

import type { Billing } from '@/lib/access/billing';
import type { ReceiptCheck } from '@/lib/access/entitlement';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { Cloud, SecretStore } from '@/lib/sync/cloud';
import type { Day } from '@/lib/time/day';
import type { Files } from '@/lib/transfer/files';

export interface DateInputProps {
  label: string;
  value: Day | undefined;
  onChange(day: Day): void;
  invalid?: boolean;
}

/** Everything outside the app, handed in by an entry. A feature whose service is missing fails closed. */
export interface Services {
  storage: KeyValueStore;
  secrets: SecretStore;
  files: Files;
  DateInput: ComponentType<DateInputProps>;
  billing?: Billing;
  cloud?: Cloud;
  receiptCheck?: ReceiptCheck;
  /** One more screen under More. */
  extraScreen?: { title: string; Screen: ComponentType };
}
