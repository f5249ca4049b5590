import '@taxi/client/no-eval';

export { LateRide } from './LateRide';
export { Ride } from './Ride';
export { Unsent } from './Unsent';

// Browsers withhold it from plain HTTP and from some apps' own tabs. Taps are kept all the same.
if ('serviceWorker' in navigator) navigator.serviceWorker.register('worker.js').catch(console.warn);
