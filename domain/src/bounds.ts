/** A rectangle on an upright page image. Values are fractions of the page, from its top left. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}
