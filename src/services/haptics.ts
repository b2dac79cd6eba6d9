export interface Haptics {
  playAnswerFeedback: (correct: boolean) => void;
}
