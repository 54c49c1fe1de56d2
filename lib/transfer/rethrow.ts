import { Refusal, type TextKey } from '@/lib/text/message';

/** Returns a `catch` handler that turns a device error into the `Refusal` for `key`. Refusals pass through. */
export const rethrowAsRefusal =
  (key: TextKey) =>
  (error: unknown): never => {
    throw error instanceof Refusal ? error : Object.assign(new Refusal(key), { cause: error });
  };
