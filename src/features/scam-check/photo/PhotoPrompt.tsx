import type {LucideIcon} from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Notice} from '../../../shared/components/Notice';
import {StateView} from '../../../shared/components/StateView';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import type {PhotoStatus} from './usePhotoInput';

const PROMPTS: Record<
  PhotoStatus,
  {icon: LucideIcon; title: string; text: string}
> = {
  idle: {
    icon: ScanText,
    title: 'Check a screenshot',
    text: 'Your phone reads the words. The photo never leaves it.',
  },
  cancelled: {
    icon: ImageIcon,
    title: 'No photo chosen',
    text: 'Choose one when you are ready, or paste the text instead.',
  },
  denied: {
    icon: Lock,
    title: "We can't see your photos",
    text: 'Allow photo access in Settings, or paste the text instead.',
  },
  failed: {
    icon: ImageOff,
    title: "We couldn't read that photo",
    text: 'Nothing was checked. Try another photo, or paste the text instead.',
  },
  noText: {
    icon: ImageOff,
    title: 'No readable text',
    text: 'Nothing was checked. Try a sharper photo, or paste the text instead.',
  },
};

export function PhotoPrompt({status}: {status: PhotoStatus}): ReactElement {
  const {services} = useRuntime();
  const openSettings = useAsyncAction(() =>
    services.linkOpener.openAppSettings(),
  );
  const prompt = PROMPTS[status];
  useAnnouncement(
    status === 'idle' ? undefined : `${prompt.title}. ${prompt.text}`,
  );
  return (
    <Card className="px-2">
      <StateView size={116} {...prompt}>
        {status === 'denied' && (
          <Button
            variant="secondary"
            label="Open Settings"
            onPress={openSettings.run}
          />
        )}
        {openSettings.failure && (
          <Notice
            tone="danger"
            text="Settings didn't open. Open it from your home screen and find Porchlight."
          />
        )}
      </StateView>
    </Card>
  );
}
