// Stands in for both expo-location and expo-task-manager.
import type { LocationTaskOptions } from 'expo-location';

export const Accuracy = { High: 4 };
export const ActivityType = { AutomotiveNavigation: 2 };

interface Phone {
  isLocationOn: boolean;
  isInFront: boolean;
  permission: object;
  running?: { task: string; options: LocationTaskOptions };
}

const tasks = new Map<string, (body: object) => Promise<void>>();
const asNew: Phone = {
  isLocationOn: true,
  isInFront: true,
  permission: { granted: true },
  running: undefined,
};

export const phone = { ...asNew };

export function resetLocation(): void {
  Object.assign(phone, asNew);
}

/** Does what the system does with a new fix, whether or not the app has a screen. */
export async function deliverFix(latitude: number, timestamp = Date.now()): Promise<void> {
  const task = phone.running && tasks.get(phone.running.task);
  if (!task) throw new Error('The GPS is off.');
  const locations = [{ coords: { latitude, longitude: -97.74 }, timestamp }];
  await task({ data: { locations }, error: null });
}

export const defineTask = (name: string, task: (body: object) => Promise<void>) =>
  tasks.set(name, task);
export const hasServicesEnabledAsync = async () => phone.isLocationOn;
export const requestForegroundPermissionsAsync = async () => phone.permission;
export const hasStartedLocationUpdatesAsync = async (task: string) => phone.running?.task === task;

export async function startLocationUpdatesAsync(task: string, options: LocationTaskOptions) {
  if (!phone.isInFront) throw new Error('A foreground service cannot start in the background.');
  phone.running = { task, options };
}

export async function stopLocationUpdatesAsync(task: string) {
  if (phone.running?.task !== task) throw new Error('Task not found.');
  phone.running = undefined;
}
