import type { Bounds } from '@pagesprout/domain/bounds';

import { getHeight, getWidth } from '../../geometry';
import type { Box, RotationDegrees } from '../../types';
import { mapBox, rotatePoint } from './points';
import { clamp } from '../../statistics';

/** Returns the quarter turn that brings text at the clockwise angle `textRadians` nearest to upright. */
export function getUprightRotation(textRadians: number): RotationDegrees {
  const quarterTurns = Math.round(-textRadians / (Math.PI / 2));
  return ([0, 90, 180, 270] as const)[((quarterTurns % 4) + 4) % 4]!;
}

/** Returns the bounds of `box`, in pixels of `image`, after the image is turned by `rotationDegrees`. */
export function getUprightBounds(
  box: Box,
  image: { width: number; height: number },
  rotationDegrees: RotationDegrees,
): Bounds {
  const upright = mapBox(box, ({ x, y }) => {
    const turned = rotatePoint(
      { x: x / image.width - 0.5, y: y / image.height - 0.5 },
      (rotationDegrees * Math.PI) / 180,
    );
    return { x: clamp(turned.x + 0.5, 0, 1), y: clamp(turned.y + 0.5, 0, 1) };
  });
  return { x: upright.left, y: upright.top, width: getWidth(upright), height: getHeight(upright) };
}
