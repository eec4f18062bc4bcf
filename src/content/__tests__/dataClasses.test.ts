import {createBreachStep} from '../data-classes/breachSteps';
import {DATA_CLASSES, getDataClassGuide} from '../data-classes/dataClassGuides';
import {SERIOUS_GROUPS} from '../data-classes/types';

const guides = DATA_CLASSES.map(getDataClassGuide);

describe('data class guides', () => {
  it('cover 166 distinct data classes', () => {
    expect(DATA_CLASSES).toHaveLength(166);
    expect(new Set(DATA_CLASSES.map(name => name.toLowerCase())).size).toBe(
      166,
    );
  });

  it('have distinct labels', () => {
    expect(new Set(guides.map(guide => guide.label)).size).toBe(guides.length);
  });

  it('give each serious data class an action of its own', () => {
    const guidesWithSharedAction = guides.filter(
      guide =>
        SERIOUS_GROUPS.includes(guide.group) &&
        guides.some(other => other !== guide && other.action === guide.action),
    );
    expect(guidesWithSharedAction).toEqual([]);
  });

  it('limit each action to 64 characters', () => {
    expect(guides.filter(guide => guide.action.length > 64)).toEqual([]);
  });

  it('each have a step', () => {
    expect(guides.filter(guide => guide.stepIds.length === 0)).toEqual([]);
  });
});

describe('getDataClassGuide', () => {
  it('ignores case and surrounding whitespace', () => {
    expect(getDataClassGuide(' SOCIAL Security numbers ').group).toBe(
      'governmentId',
    );
  });

  it.each(['Retina colors', 'constructor'])(
    'returns a fallback for %s',
    dataClass => {
      expect(getDataClassGuide(dataClass)).toMatchObject({
        label: dataClass,
        severity: 'medium',
        stepIds: ['ignoreFakeMessages'],
      });
    },
  );
});

describe('createBreachStep', () => {
  const site = {title: 'Example Shop', domain: 'Example-Shop.test'};

  it('links to the lower-case domain', () => {
    expect(createBreachStep('turnOnTwoStep', site).link?.url).toBe(
      'https://example-shop.test',
    );
  });

  it('links to the change-password page of a well-known site', () => {
    expect(
      createBreachStep('changePassword', {
        title: 'Twitter',
        domain: 'twitter.com',
      }).link?.url,
    ).toBe('https://x.com/settings/password');
  });

  it('carries the official link and phone number', () => {
    expect(createBreachStep('reviewCreditReports', site)).toMatchObject({
      link: {url: 'https://www.annualcreditreport.com'},
      phone: '877-322-8228',
    });
  });
});
