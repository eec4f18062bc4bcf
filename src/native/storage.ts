import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/device';
import {createChunkedStorage} from './chunkedStorage';

/** async-storage binds one SQL variable per key, and the breach catalogue alone has over 1,000 keys. */
export function createStorage(): KeyValueStorage {
  return createChunkedStorage(createAsyncStorage('porchlight'));
}
