import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {FailureNotice} from '../../shared/components/FailureNotice';
import {Notice} from '../../shared/components/Notice';
import {TextLink} from '../../shared/components/TextLink';
import {useAppData} from '../../shared/hooks/useAppData';
import {selectCatalogueState} from '../../store/siteSelectors';
import {useCatalogueCheck} from './useCatalogueCheck';

const WARNINGS = {
  missing: {
    title: "We don't have the breach list yet",
    text: "Your sites can't be checked without it.",
  },
  sample: {
    title: 'This server has sample data',
    text: 'Some breaches are made up, and real ones may be missing.',
  },
  incomplete: {
    title: 'We only have part of the breach list',
    text: "A site may have a breach that we can't see yet.",
  },
  stale: {
    title: 'The breach list is out of date',
    text: 'It is more than two days old, so new breaches may be missing.',
  },
};

/** Says why the statuses on the screen may miss a breach. Renders nothing when they are current. */
export function CatalogueNotice(): ReactElement | null {
  const catalogueState = useAppData(selectCatalogueState);
  const {isPending, failure, start} = useCatalogueCheck();
  const retryLink = (
    <TextLink label={isPending ? 'Checking…' : 'Check again'} onPress={start} />
  );
  if (failure) {
    return (
      <FailureNotice
        failure={failure}
        consequence="We couldn't look for new breaches.">
        {retryLink}
      </FailureNotice>
    );
  }
  if (catalogueState === 'current' || isPending) {
    return null;
  }
  return (
    <Notice tone="warning" icon={TriangleAlert} {...WARNINGS[catalogueState]}>
      {retryLink}
    </Notice>
  );
}
