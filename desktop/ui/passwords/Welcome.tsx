import {ArrowLeft, EyeOff, FileKey, Laptop, Trash2} from 'lucide-react';
import type {ReactElement} from 'react';
import type {CompanionStatus} from '../../launcherApi';
import {Button} from '../components/Button';
import {FactList} from '../components/FactList';
import {Illustration} from '../components/Illustration';
import {PageHeader} from '../components/PageHeader';
import {showView} from '../scan/scanSession';
import {ChooseFilesButton} from './ChooseFilesButton';
import {ExportInstructions} from './ExportInstructions';

const PRIVACY_FACTS = [
  {
    icon: Laptop,
    title: 'Matched on this computer',
    text: 'The breach database gets only 5 characters of a one-way scramble.',
  },
  {
    icon: EyeOff,
    title: 'Never saved or shown',
    text: 'Porchlight keeps the site and the result, not the password.',
  },
  {
    icon: Trash2,
    title: 'Cleans up after',
    text: 'When the scan is done, it offers to delete the file for you.',
  },
];

export function Welcome({status}: {status: CompanionStatus}): ReactElement {
  return (
    <>
      <PageHeader
        title="Check your saved passwords"
        subtitle="Find the ones that leaked in a breach or that you use more than once.">
        {status.lastScan && (
          <Button
            variant="outlined"
            icon={ArrowLeft}
            onClick={() => showView({name: 'overview'})}>
            Back to results
          </Button>
        )}
      </PageHeader>
      <div className="grid flex-1 gap-3 lg:grid-cols-[6fr_5fr]">
        <ExportInstructions />
        <section className="flex flex-col items-center justify-center gap-5 rounded-card border-2 border-dashed bg-surface p-6 text-center">
          <Illustration icon={FileKey} />
          <div className="space-y-1">
            <h2 className="text-heading font-bold">Drop your export here</h2>
            <p className="text-balance text-secondary text-muted">
              Add files from several apps together to find passwords they share.
            </p>
          </div>
          <ChooseFilesButton status={status} />
        </section>
      </div>
      <FactList facts={PRIVACY_FACTS} />
    </>
  );
}
