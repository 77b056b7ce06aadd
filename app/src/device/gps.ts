import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { FIX_EVERY, type Gps } from './gps-types';

const TASK = 'share-location';

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: FIX_EVERY,
  // With a least distance or a pause, a van at a red light would fall silent.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  // These two let "while using" go on behind a navigation app or a locked screen.
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your location',
    notificationBody: 'Your customer can see where you are until you start the job.',
  },
};

export const gps: Gps = {
  async findObstacle() {
    if (!(await Location.hasServicesEnabledAsync())) return 'switched-off';
    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
  },
  openSettings: (obstacle) =>
    obstacle === 'switched-off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  deliverTo(receive) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
      const latest = error ? undefined : data.locations.at(-1);
      if (!latest) return;
      const { coords, timestamp } = latest;
      await receive({ lat: coords.latitude, lng: coords.longitude, at: timestamp });
    });
  },
  start: () => Location.startLocationUpdatesAsync(TASK, OPTIONS),
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};
