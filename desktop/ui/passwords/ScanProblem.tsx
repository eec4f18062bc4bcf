import {FileQuestion, FileX, FolderOpen, Lock, RotateCw} from 'lucide-react';
import type {ReactElement} from 'react';
import type {CompanionStatus} from '../../launcherApi';
import type {Rejection} from '../../scanner/types';
import {Button} from '../components/Button';
import {FullPageMessage} from '../components/FullPageMessage';
import {IconTile} from '../components/IconTile';
import {showView} from '../scan/scanSession';
import {ChooseFilesButton} from './ChooseFilesButton';

type ScanProblemProps = {
  status: CompanionStatus;
  title: string;
  description: string;
  rejections?: Rejection[];
};

export function ScanProblem({
  status,
  title,
  description,
  rejections,
}: ScanProblemProps): ReactElement {
  return (
    <FullPageMessage
      icon={FileQuestion}
      badges={[Lock, RotateCw, FolderOpen]}
      title={title}
      description={description}>
      {rejections && (
        <ul className="card w-full divide-y px-5">
          {rejections.map(({fileName, message}, index) => (
            <li key={index} className="flex gap-3 py-4">
              <IconTile tone="danger">
                <FileX />
              </IconTile>
              <div className="min-w-0 break-words">
                <p className="font-semibold">{fileName}</p>
                <p className="text-secondary text-muted">{message}</p>
              </div>
            </li>
          ))}
        </ul>
      )}
      <div className="flex items-start gap-2">
        <Button variant="outlined" onClick={() => showView({name: 'welcome'})}>
          How to export
        </Button>
        <ChooseFilesButton status={status} />
      </div>
    </FullPageMessage>
  );
}
