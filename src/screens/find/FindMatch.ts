/** What the find bar needs to know about a match in a diagram or a PDF. */
export interface FindMatch {
  /** Unique within the document, and the same when further pages have been searched. */
  key: string;
  pageIndex: number;
}
