/** What the viewer's bars and menu can start. */
export interface ViewerActions {
  openFind(): void;
  toggleLayers(): void;
  openMenu(): void;
  openPagePicker(): void;
  openConvert(): void;
  openShare(): void;
  openReport(): void;
  startMarkup(): void;
}
