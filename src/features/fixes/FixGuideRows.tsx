import type {ReactElement} from 'react';
import {BUREAUS} from '../../../core/records';
import {AREAS} from '../../shared/areas';
import {ListCard} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {formatCount, formatNumber} from '../../shared/formatting/counts';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {selectFactorCounts} from '../../store/selectors';

export function FixGuideRows(): ReactElement {
  const navigation = useAppNavigation();
  const {unfrozenBureaus, weakSignIns} = useAppData(selectFactorCounts);
  const siteCount = useAppData(data => Object.keys(data.sites).length);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={AREAS.freeze.icon} />}
        title="Credit freeze"
        subtitle={`${BUREAUS.length - unfrozenBureaus} of ${BUREAUS.length} bureaus frozen`}
        onPress={() => navigation.navigate('CreditFreeze')}
      />
      <ListRow
        leading={<IconTile icon={AREAS.mfa.icon} />}
        title="Passkeys and 2FA"
        subtitle={
          siteCount === 0
            ? 'Make your accounts harder to break into'
            : `On for ${formatNumber(siteCount - weakSignIns)} of ${formatCount(siteCount, 'account')}`
        }
        onPress={() => navigation.navigate('SignInList')}
      />
    </ListCard>
  );
}
