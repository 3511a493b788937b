export const FARTHEST_MIN = 60;
export const STEP_MIN = 15;

export interface TimeSliderProps {
  label: string;
  /** The value in words, for screen readers. */
  spoken: string;
  horizonMin: number;
  onChange(horizonMin: number): void;
}
