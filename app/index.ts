import 'expo-router/entry';
// The location task must exist even when a phone wakes the app without drawing a screen.
import './src/tracking/reporter';
