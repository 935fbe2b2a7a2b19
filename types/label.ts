/** Japanese text, with the English caption that is shown under or beside it. */
export interface Label {
  text: string;
  caption: string;
}
