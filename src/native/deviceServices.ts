import type {DeviceServices} from '../services/device';
import {backgroundScheduler} from './backgroundScheduler';
import {clipboard} from './clipboard';
import {DayPicker} from './DayPicker';
import {linkOpener} from './linkOpener';
import {createNotifications} from './notifications';
import {photoPicker} from './photoPicker';
import {secretStore} from './secretStore';
import {shareSheet} from './shareSheet';
import {createStorage} from './storage';
import {textRecognizer} from './textRecognizer';

export function createDeviceServices(): DeviceServices {
  return {
    backgroundScheduler,
    clipboard,
    clock: {getNow: () => new Date()},
    DayPicker,
    linkOpener,
    notifications: createNotifications(),
    photoPicker,
    secretStore,
    shareSheet,
    storage: createStorage(),
    textRecognizer,
  };
}
