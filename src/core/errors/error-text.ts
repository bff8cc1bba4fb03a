/** What the user reads for an error: what happened, then what was kept and what to do. */
export interface ErrorText {
  title: string;
  explanation: string;
}
