export { FirstStepsBar } from './first-steps-bar';
export { FirstStepsScreen } from './step-list';
export { useHasFirstSteps } from './use-first-steps';
