/** Something visible that is approximated or omitted. Any warning makes the document `partial`. */
export interface RenderWarning {
  type:
    | 'undrawableShape'
    | 'undrawableImage'
    | 'omittedEffect'
    | 'missingGlyph'
    | 'unknownFont'
    | 'damagedContent'
    | 'offPageContent';
  /** The font family for `unknownFont`, the character for `missingGlyph`, otherwise the technical cause. */
  detail: string;
  shapeId?: number;
}
