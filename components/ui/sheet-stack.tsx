import { createContext, use, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';

interface Layer {
  key: number;
  content: ReactNode;
  dismiss(): void;
}

const useLayers = create<{ layers: Layer[] }>(() => ({ layers: [] }));
const DismissContext = createContext(() => {});
let nextKey = 0;

/** Lays content over everything until the returned function is called. */
export function showSheet(content: ReactNode, onDismiss?: () => void): () => void {
  const key = nextKey++;
  const hide = () => {
    Keyboard.dismiss();
    useLayers.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.key !== key) }));
  };
  Keyboard.dismiss();
  useLayers.setState(({ layers }) => ({ layers: [...layers, { key, content, dismiss: onDismiss ?? hide }] }));
  return hide;
}

/** Opens a sheet. Resolves to what is passed to `close`, or to nothing if the user dismisses it. */
export function openSheet<Result = void>(render: (close: (result?: Result) => void) => ReactNode) {
  return new Promise<Result | undefined>((resolve) => {
    const close = (result?: Result) => {
      hide();
      resolve(result);
    };
    const hide = showSheet(render(close), () => close());
  });
}

/** Closes the sheet that the caller stands in. */
export const useDismiss = () => use(DismissContext);

export const dismissAllSheets = () => useLayers.getState().layers.forEach(({ dismiss }) => dismiss());

export const useIsSheetOpen = () => useLayers(({ layers }) => layers.length > 0);

/**
 * Sheets are views over the app, not native modals: so they stack on iOS, toasts show above them,
 * and gestures and insets work inside them as everywhere else.
 */
export function SheetStack({ children }: { children: ReactNode }) {
  const { layers } = useLayers();
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={layers.length > 0}>
        {children}
      </View>
      {layers.map(({ key, content, dismiss }, place) => (
        <View
          key={key}
          className="absolute inset-0"
          collapsable={false}
          aria-hidden={place < layers.length - 1}
        >
          <DismissContext value={dismiss}>{content}</DismissContext>
        </View>
      ))}
    </>
  );
}
