/** Something visible that is approximated or omitted. Any warning makes the document `partial`. */
export interface RenderWarning {
  type:
    | 'undrawableShape'
    | 'undrawableImage'
    | 'oversizedImage'
    | 'approximatedShape'
    | 'omittedEffect'
    | 'missingGlyph'
    | 'unknownFont'
    | 'damagedContent'
    | 'offPageContent';
  /** The technical cause. It is a font family, a character or a `LimitName` for the types that concern those. */
  detail: string;
  shapeId?: number;
}
