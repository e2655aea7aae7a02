import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useColors } from '../config/theme';
import { type ContentColor, getContentColor } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  style?: ComponentProps<typeof Ionicons>['style'];
}

/** A decorative icon, hidden from screen readers. The control around it carries the label. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Ionicons
      name={name}
      size={size}
      color={getContentColor(colors, color)}
      style={style}
      aria-hidden
    />
  );
}
