import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../src/ports';
import { storage } from './storage';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

async function checkSystemStatus(name: PermissionName): Promise<SystemStatus> {
  if (name === 'notifications') return (await checkNotifications()).status;
  return check(Platform.OS === 'ios' ? LOCATION_WHEN_IN_USE : ACCESS_COARSE_LOCATION);
}

async function requestSystemStatus(name: PermissionName): Promise<SystemStatus> {
  if (name === 'notifications') return (await requestNotifications(['alert', 'sound'])).status;
  if (Platform.OS === 'ios') return request(LOCATION_WHEN_IN_USE);
  // Android requires both in one request, and the student may grant only the coarse one.
  const statuses = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return statuses[ACCESS_COARSE_LOCATION];
}

const isGranted = (status: SystemStatus) =>
  status === RESULTS.GRANTED || status === RESULTS.LIMITED;
const getAnswerKey = (name: PermissionName) => `permission-answer/${name}`;

export const permissions: Permissions = {
  async checkPermission(name) {
    const status = await checkSystemStatus(name);
    if (isGranted(status)) return 'granted';
    if (status !== RESULTS.DENIED) return 'denied';
    // DENIED means "not asked yet" on iOS. Android also returns it after a refusal.
    if (Platform.OS === 'ios') return 'undetermined';
    const lastAnswer = await storage.getItem(getAnswerKey(name));
    return lastAnswer === 'denied' ? 'denied' : 'undetermined';
  },
  async requestPermission(name) {
    const answer = isGranted(await requestSystemStatus(name)) ? 'granted' : 'denied';
    await storage.setItem(getAnswerKey(name), answer);
    return answer;
  },
  openSettings: () => openSettings('application'),
};
