/** One task in the user guide. */
export interface GuidePage {
  title: string;
  intro: string;
  /** Shown as a numbered list. */
  steps: string[];
  /** Things worth knowing, shown below the steps. */
  notes: string[];
}
