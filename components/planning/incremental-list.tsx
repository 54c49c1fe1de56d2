import { useEffect, useState, type ComponentProps } from 'react';

import { List } from '@/components/ui/list';

/** More cards than a phone's list renders before it is scrolled. */
const MAX_INCREMENTAL_COUNT = 14;

/** A `List` that mounts its first rows one per task, because mounting them together would block the UI. */
export function IncrementalList<Item>({ items, empty, footer, ...props }: ComponentProps<typeof List<Item>>) {
  const [mountedCount, setMountedCount] = useState(0);
  const targetCount = Math.min(items.length, MAX_INCREMENTAL_COUNT);
  useEffect(() => {
    if (mountedCount === targetCount) return;
    const timer = setTimeout(() => setMountedCount(Math.min(mountedCount + 1, targetCount)), 0);
    return () => clearTimeout(timer);
  }, [mountedCount, targetCount]);

  if (mountedCount < targetCount) return <List {...props} items={items.slice(0, mountedCount)} />;
  return <List {...props} items={items} empty={empty} footer={footer} />;
}
