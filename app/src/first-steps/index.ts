export { FirstStepsBar } from './first-steps-bar';
export { useHasFirstSteps } from './use-first-steps';
