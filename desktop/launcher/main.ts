import {DEFAULT_RANGE_URL} from '../scanner/rangeClient';
import {runCompanion} from './runCompanion';

runCompanion({
  installName: 'porchlight',
  serverUrl: process.env.PORCHLIGHT_SERVER_URL,
  rangeUrl: process.env.PASSWORD_RANGE_URL || DEFAULT_RANGE_URL,
  isSample: false,
});
