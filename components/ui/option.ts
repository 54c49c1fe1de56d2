import type { ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
  /** More words under which a search finds it. */
  keywords?: readonly string[];
}
