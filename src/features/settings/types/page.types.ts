export interface Clause {
  title: string;
  paragraphs: readonly string[];
}

export interface Step {
  title: string;
  detail: string;
}

/** Someone else's work that the app is made with. */
export interface Notice {
  name: string;
  licence: string;
  /** The copyright lines and the licence's terms. */
  text: string;
}
