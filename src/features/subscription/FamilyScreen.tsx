import type {ReactElement} from 'react';
import {getFamilyRole} from '../../domain/plans/family';
import {useAppData} from '../../shared/hooks/useAppData';
import {FamilyMemberScreen} from './family/FamilyMemberScreen';
import {FamilyOwnerScreen} from './family/FamilyOwnerScreen';
import {JoinFamilyScreen} from './family/JoinFamilyScreen';

export function FamilyScreen(): ReactElement {
  const role = useAppData(({plan}, now) => getFamilyRole(plan, now));
  switch (role) {
    case 'owner':
      return <FamilyOwnerScreen />;
    case 'member':
      return <FamilyMemberScreen />;
    default:
      return <JoinFamilyScreen role={role} />;
  }
}
