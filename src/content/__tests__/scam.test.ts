import {createRecoveryPlan, INCIDENT_IDS, INCIDENTS} from '../scam/incidents';
import {RECOVERY_STEPS, URGENCIES} from '../scam/recoverySteps';
import {getScamGuide, SCAM_CATEGORIES, SCAM_GUIDES} from '../scam/scamGuides';

describe('getScamGuide', () => {
  it('has somewhere to report every category except none', () => {
    expect(
      SCAM_CATEGORIES.filter(
        category => getScamGuide(category).reportSteps.length === 0,
      ),
    ).toEqual(['none']);
  });

  it('returns the general guide for an unknown category', () => {
    expect(getScamGuide('charity')).toBe(SCAM_GUIDES.other);
  });
});

describe('createRecoveryPlan', () => {
  it('disconnects the device before any other step', () => {
    expect(createRecoveryPlan(INCIDENT_IDS).steps[0]).toBe(
      RECOVERY_STEPS.disconnectDevice.step,
    );
  });

  it('orders steps by urgency', () => {
    const urgencyByStep = new Map(
      Object.values(RECOVERY_STEPS).map(entry => [entry.step, entry.urgency]),
    );
    const urgencies = createRecoveryPlan(INCIDENT_IDS).steps.map(step =>
      urgencyByStep.get(step),
    );
    expect(
      urgencies.filter((urgency, index) => urgency !== urgencies[index - 1]),
    ).toEqual(URGENCIES);
  });

  it('merges steps that incidents share', () => {
    expect(createRecoveryPlan(['sharedCard', 'paidByCard'])).toEqual(
      createRecoveryPlan(['paidByCard']),
    );
  });

  it('does not depend on the order of selection', () => {
    expect(createRecoveryPlan(['sharedPassword', 'paidByApp'])).toEqual(
      createRecoveryPlan(['paidByApp', 'sharedPassword']),
    );
  });

  it('uses every recovery step in some incident', () => {
    expect(createRecoveryPlan(INCIDENT_IDS).steps).toHaveLength(
      Object.keys(RECOVERY_STEPS).length,
    );
  });

  it.each(INCIDENT_IDS.filter(id => INCIDENTS[id].group === 'payment'))(
    'warns of recovery scams after %s',
    incidentId => {
      expect(createRecoveryPlan([incidentId]).steps).toContain(
        RECOVERY_STEPS.refuseRecoveryOffers.step,
      );
    },
  );

  it('calls the risk low only if opening the link is the sole incident', () => {
    expect(createRecoveryPlan(['openedLink']).summary).toContain('risk is low');
    expect(
      createRecoveryPlan(['openedLink', 'sharedCode']).summary,
    ).not.toContain('risk is low');
  });
});
