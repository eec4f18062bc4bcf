import {useMutation} from '@tanstack/react-query';
import {BadgeCheck, RefreshCw, Send, Unlink} from 'lucide-react';
import type {ReactElement, ReactNode} from 'react';
import type {PairingStatus} from '../../launcherApi';
import {Button} from '../components/Button';
import {ConfirmButton} from '../components/ConfirmButton';
import {IconTile} from '../components/IconTile';
import {SAVE_ERROR_TEXT} from '../components/InlineError';
import {Notice} from '../components/Notice';
import {PageHeader} from '../components/PageHeader';
import {Pill} from '../components/Pill';
import {shareFindings, syncNow} from '../launcher/requests';
import {describeSync} from './describeSync';
import type {SyncDescription} from './describeSync';

function SettingRow({
  tone,
  icon: Icon,
  title,
  detail,
  children,
}: SyncDescription & {children: ReactNode}): ReactElement {
  return (
    <div className="flex flex-wrap items-center gap-3 py-5">
      <IconTile tone={tone}>
        <Icon />
      </IconTile>
      <div className="min-w-0 flex-1 basis-56">
        <h2 className="font-semibold">{title}</h2>
        <p className="text-secondary text-muted">{detail}</p>
      </div>
      {children}
    </div>
  );
}

export function PairedPhone({
  pairing,
  onUnpair,
}: {
  pairing: PairingStatus;
  onUnpair: () => Promise<void>;
}): ReactElement {
  const sync = useMutation({mutationFn: syncNow});
  const sharing = useMutation({mutationFn: shareFindings});
  return (
    <>
      <PageHeader
        title="Your phone"
        subtitle="Mark something fixed on either device and the other follows."
      />
      {!pairing.isSharingFindings && (
        <Notice
          tone="accent"
          icon={Send}
          title="Send your password results to this phone?"
          actions={
            <Button isBusy={sharing.isPending} onClick={() => sharing.mutate()}>
              Send results
            </Button>
          }>
          {sharing.isError
            ? SAVE_ERROR_TEXT
            : 'They name sites you use. Send them only if this phone is yours.'}
        </Notice>
      )}
      <div className="card divide-y px-5">
        <SettingRow {...describeSync(pairing)}>
          <Button
            variant="soft"
            icon={RefreshCw}
            isBusy={sync.isPending}
            onClick={() => sync.mutate()}>
            Sync now
          </Button>
        </SettingRow>
        <SettingRow
          tone="accent"
          icon={BadgeCheck}
          title="Your plan"
          detail="One plan covers your phone and this computer. Change it on your phone.">
          <Pill
            tone={pairing.planName ? 'accent' : 'muted'}
            label={pairing.planName ?? 'Not synced yet'}
          />
        </SettingRow>
        <SettingRow
          tone="muted"
          icon={Unlink}
          title="Stop syncing"
          detail="You can pair again, or pair another phone, at any time.">
          <ConfirmButton
            label="Unpair"
            icon={Unlink}
            question="Unpair this phone?"
            consequence="Your freezes, fixes and plan are erased from this computer. Your password results stay."
            onConfirm={onUnpair}
          />
        </SettingRow>
      </div>
    </>
  );
}
