import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Short fields side by side. They wrap when the text size needs more width. */
export function FieldRow({ children }: { children: ReactNode }) {
  const fields = Children.toArray(children);
  if (fields.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {Children.map(fields, (field) => (
        <View className="max-w-full grow basis-scaled-128">{field}</View>
      ))}
    </View>
  );
}
