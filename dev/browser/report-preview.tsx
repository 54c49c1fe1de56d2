import { IconButton } from '@/components/ui/button';
import type { ReportPreviewProps } from '@/lib/reports/printer';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';

/**
 * An iframe ignores the viewport meta tag and has no pinch zoom, so this scales it and adds a button.
 * The Content-Security-Policy in `html` blocks scripts.
 */
export function ReportPreview({ html, viewportWidth, label }: ReportPreviewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? 1.25 : size.width / viewportWidth;
  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          width={size.width / scale}
          height={size.height / scale}
          style={{ position: 'absolute', border: 0, transform: `scale(${scale})`, transformOrigin: '0 0' }}
        />
      )}
      <IconButton
        variant="secondary"
        icon={isZoomed ? ZoomOut : ZoomIn}
        label="Zoom"
        className="absolute bottom-3 right-3"
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </View>
  );
}
