export interface ViewerCommands {
  close(): void;
  /** The views that stand for the file on show, on the screen behind the viewer. */
  shownTiles(): unknown[];
  remove(): void;
  step(by: 1 | -1): void;
  /** About a point in the window, or else the photo's middle. False if nothing there zooms. */
  zoom(factor: number, point?: { x: number; y: number }): boolean;
}

export interface ViewerServices {
  /** Passes on the input that is not touch (keys, the wheel, Android's Back) until stopped. */
  watchViewerInput(commands: ViewerCommands): () => void;
}
