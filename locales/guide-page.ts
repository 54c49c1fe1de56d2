/** One task in the user guide. */
export interface GuidePage {
  title: string;
  intro: string;
  /** Renders the gesture drawings below the intro. */
  showsGestures?: boolean;
  /** Shown as a numbered list. */
  steps: string[];
  /** Things worth knowing, shown below the steps. */
  notes: string[];
}
