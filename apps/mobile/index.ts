// This has to run before any schema is made.
import '@taxi/client/no-eval';
// A phone can start the app with no screen just to hand it positions, so their receiver comes first.
import './src/features/driver/tracking/device';
import 'expo-router/entry';
