import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** At the default text size. */
const FIELD_WIDTH = 128;

/** Short fields side by side. They wrap when the text size needs more width. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children);
  if (fields.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {Children.map(fields, (field) => (
        <View className="min-w-[8rem] shrink grow" style={{ flexBasis: FIELD_WIDTH * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
