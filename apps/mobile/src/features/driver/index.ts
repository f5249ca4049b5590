export { ContactButtons } from './ContactButtons';
export { DriverRuntime } from './DriverRuntime';
export { DriverSettings } from './DriverSettings';
export { LocationBanner } from './LocationBanner';
export { NextStepButton } from './NextStepButton';
export { NoShowButton } from './NoShowButton';
export { ReportSeen } from './ReportSeen';
