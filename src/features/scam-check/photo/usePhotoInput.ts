import {useState} from 'react';
import type {Photo, RecognizedLine} from '../../../services/device';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';

export type RecognizedPhoto = {photo: Photo; lines: RecognizedLine[]};

export type PhotoStatus = 'idle' | 'cancelled' | 'denied' | 'failed' | 'noText';

type PhotoInput = {
  status: PhotoStatus;
  isReading: boolean;
  /** The last photo that had text. */
  recognizedPhoto: RecognizedPhoto | undefined;
  pickPhoto: () => void;
};

/** Picks a photo and reads its text on the device. */
export function usePhotoInput(onRecognized: () => void): PhotoInput {
  const {services} = useRuntime();
  const [status, setStatus] = useState<PhotoStatus>('idle');
  const [recognizedPhoto, setRecognizedPhoto] = useState<RecognizedPhoto>();

  const pick = useAsyncAction(async () => {
    setStatus('idle');
    const result = await services.photoPicker.pickPhoto();
    if (result.status !== 'picked') {
      setStatus(result.status);
      return;
    }
    const allLines = await services.textRecognizer.recognizeLines(result.photo);
    const lines = allLines.filter(line => line.text.trim() !== '');
    if (lines.length === 0) {
      setStatus('noText');
      return;
    }
    setRecognizedPhoto({photo: result.photo, lines});
    onRecognized();
  });

  return {
    status: pick.failure ? 'failed' : status,
    isReading: pick.isPending,
    recognizedPhoto,
    pickPhoto: pick.run,
  };
}
