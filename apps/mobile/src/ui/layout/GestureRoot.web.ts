// Nothing is dragged in the web app, so it leaves the gesture library out of its download.
export { View as GestureRoot } from 'react-native';
