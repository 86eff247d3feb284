export { StepSender, takeStep, useUnsentSteps } from './step-queue';
export { withSteps, type Step } from './steps';
