import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect } from 'react';

import { useApp } from '@/context/app-context';
import { useAsync } from '@/hooks/use-async';
import { isPhotoPath } from '@/lib/photos/media';
import { message, type Message } from '@/lib/text/message';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

/** Returns `uri` or `failure`, and neither while the file is being looked up. */
export function usePhotoUri(localUri: string): { uri?: string; failure?: Message } {
  const { media } = useApp();
  const findUri = useCallback(
    async () =>
      isPhotoPath(localUri) ? media?.get(localUri).catch(rethrowAsRefusal('photos.cannotShow')) : undefined,
    [media, localUri],
  );
  const { value: uri, failure, pending, retry } = useAsync(findUri);
  const navigation = use(NavigationContext);
  // A backup imported on another screen can supply the file without changing any record.
  useEffect(() => (uri ? undefined : navigation?.addListener('focus', retry)), [navigation, retry, uri]);

  if (!media) return { failure: message('common.notAvailable') };
  if (pending) return {};
  return uri ? { uri } : { failure: failure ?? message('photos.onAnotherDevice') };
}
