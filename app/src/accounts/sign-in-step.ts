export interface Step {
  name: 'email' | 'code' | 'invite';
  email: string;
  /** What went wrong on the way here. */
  failure?: string;
}

export interface StepProps {
  step: Step;
  onStep: (next: Step) => void;
}
