import { useState, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { LABEL_SIZE, type Drawing } from './geometry';

const WIDTH_BEFORE_LAYOUT = 240;

/** The width of the view that takes `onLayout`. A hidden screen measures zero, which is ignored. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}

/** Always decoration: the figures that it draws are written beside it. */
export function Chart({ drawing }: { drawing: Drawing }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={drawing.width}
      height={drawing.height}
      style={{ pointerEvents: 'none' }}
    >
      {drawing.shapes.map((shape, index) => {
        const color = colors[shape.color];
        if (shape.kind === 'arc') {
          return (
            <Path
              key={index}
              d={shape.path}
              stroke={color}
              strokeWidth={shape.thickness}
              fill="none"
            />
          );
        }
        const { x, y } = shape;
        return shape.kind === 'rect' ? (
          <Rect
            key={index}
            x={x}
            y={y}
            width={shape.width}
            height={shape.height}
            rx={shape.radius}
            fill={color}
          />
        ) : (
          <Text
            key={index}
            x={x}
            y={y}
            fill={color}
            textAnchor={shape.anchor}
            fontSize={LABEL_SIZE}
            fontFamily={FONTS.medium}
          >
            {shape.text}
          </Text>
        );
      })}
    </Svg>
  );
}
