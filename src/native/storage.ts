import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/device';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage('porchlight');
}
