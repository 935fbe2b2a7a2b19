export interface LayoutMode {
  /** Width of the safe area, in points. */
  width: number;
  /** Height of the safe area, top bar included, in points. */
  height: number;
  isLandscape: boolean;
  /** A phone in portrait, or split view. */
  isNarrow: boolean;
  /** A small phone, a phone in landscape, or a 7-inch tablet in landscape. */
  isShort: boolean;
  topBarHeight: number;
  /** Horizontal margin of a screen's content. */
  screenPadding: number;
}
