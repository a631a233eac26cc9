export interface Haptics {
  /** Plays the light feedback that marks a snap. It returns at once and never throws. */
  triggerSelectionFeedback(): void;
}
