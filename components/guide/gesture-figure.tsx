import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { usePalette } from '@/context/theme-context';
import { useWording } from '@/hooks/use-wording';
import type { Tone } from '@/theme/palette';

export const GESTURES = ['mark', 'grey', 'cock', 'hen', 'clear'] as const;
type GestureName = (typeof GESTURES)[number];

interface Drawing {
  rowFill: Tone;
  accent: Tone;
  touchX: number;
  /** SVG path of the finger's motion: ripples for taps, an arrow for a swipe, a timer arc for a long press. */
  motion: string;
}

const drawRipple = (x: number, radius: number) => `M${x} ${30 - radius}a${radius} ${radius} 0 1 0 .01 0`;

const DRAWINGS: Record<GestureName, Drawing> = {
  mark: { rowFill: 'mark-soft', accent: 'mark', touchX: 46, motion: drawRipple(46, 13) },
  grey: {
    rowFill: 'muted',
    accent: 'muted-foreground',
    touchX: 78,
    motion: drawRipple(78, 13) + drawRipple(78, 19),
  },
  cock: { rowFill: 'card', accent: 'cock', touchX: 52, motion: 'M64 30h30m-8-8 8 8-8 8' },
  hen: { rowFill: 'card', accent: 'hen', touchX: 86, motion: 'M74 30H44m8-8-8 8 8 8' },
  clear: {
    rowFill: 'card',
    accent: 'foreground',
    touchX: 78,
    motion: 'M78 15a15 15 0 1 1-15 15m-4 5 4-5 5 4',
  },
};

/** A drawn list row with the touch on it, next to the explanation of the gesture. */
export function GestureFigure({ gesture }: { gesture: GestureName }) {
  const { t } = useWording();
  const palette = usePalette();
  const { rowFill, accent, touchX, motion } = DRAWINGS[gesture];
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Svg aria-hidden width={104} height={60}>
        <Rect
          x={1}
          y={8}
          width={102}
          height={44}
          rx={10}
          fill={palette[rowFill]}
          stroke={palette.input}
          strokeDasharray={gesture === 'grey' ? '4 3' : undefined}
        />
        <Circle cx={16} cy={30} r={8} fill={palette.border} />
        <Path
          d="M33 25h28M33 37h18"
          stroke={palette.input}
          strokeOpacity={0.55}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Circle cx={touchX} cy={30} r={8} fill={palette[accent]} />
        <Path
          d={motion}
          fill="none"
          stroke={palette[accent]}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View accessible className="max-w-full grow basis-scaled-128">
        <Text variant="strong">{t(`guide.gestures.${gesture}.title`)}</Text>
        <Text variant="muted">{t(`guide.gestures.${gesture}.text`)}</Text>
      </View>
    </View>
  );
}
