import type {PhotoPicker, TextRecognizer} from '../../src/services/device';

// HANDOVER
export function createFakePhotoPicker(): PhotoPicker {
  return {pickPhoto: () => Promise.resolve({status: 'cancelled'})};
}

export function createFakeTextRecognizer(): TextRecognizer {
  return {recognizeLines: () => Promise.resolve([])};
}
