import {createBreachStep} from '../../content/data-classes/breachSteps';
import {
  DATA_CLASSES,
  getDataClassGuide,
} from '../../content/data-classes/dataClassGuides';
import {SERIOUS_GROUPS} from '../../content/data-classes/types';
import {
  createBreachFix,
  getBreachExplanation,
  getLeakedItems,
} from '../breachFix';
import type {Breach} from '../records';

function createBreach(overrides: Partial<Breach> = {}): Breach {
  return {
    id: 'ExampleShop',
    title: 'Example Shop',
    domain: 'example-shop.test',
    breachDate: '2024-03-01',
    dataClasses: ['Email addresses', 'Passwords'],
    isVerified: true,
    ...overrides,
  };
}

function getStepTexts(overrides: Partial<Breach>): string[] {
  return createBreachFix(createBreach(overrides)).steps.map(step => step.text);
}

describe('createBreachFix', () => {
  it('names the account in the title when credentials leaked', () => {
    expect(createBreachFix(createBreach()).title).toBe(
      'Secure your Example Shop account',
    );
  });

  it('does not assume an account when no credentials leaked', () => {
    expect(createBreachFix(createBreach({dataClasses: ['Names']})).title).toBe(
      'Protect yourself after the Example Shop leak',
    );
  });

  it("summarizes the leak without claiming that the user's data was in it", () => {
    expect(createBreachFix(createBreach()).summary).toBe(
      'Passwords and other information leaked from Example Shop in March 2024. Anyone who has leaked sign-in details can try them on other sites.',
    );
  });

  it('hedges the summary of an unverified breach', () => {
    expect(
      createBreachFix(createBreach({isVerified: false})).summary,
    ).toContain('may have leaked');
  });

  it('omits an invalid date from the summary', () => {
    expect(createBreachFix(createBreach({breachDate: ''})).summary).toContain(
      'from Example Shop. ',
    );
  });

  it('starts a password leak with a step that links to the site', () => {
    expect(createBreachFix(createBreach()).steps[0]).toEqual({
      text: 'Change your Example Shop password.',
      link: {label: 'Open example-shop.test', url: 'https://example-shop.test'},
    });
  });

  it('orders steps by the severity of their data classes', () => {
    const texts = getStepTexts({
      dataClasses: ['Names', 'Phone numbers', 'Social security numbers'],
    });
    expect(texts[0]).toMatch(/^Freeze your credit/);
  });

  it('merges steps that data classes share', () => {
    expect(
      getStepTexts({dataClasses: ['Credit cards', 'Credit card CVV']}),
    ).toEqual(getStepTexts({dataClasses: ['Credit cards']}));
  });

  it('limits any number of minor data classes to six steps', () => {
    const dataClasses = DATA_CLASSES.filter(
      dataClass => !SERIOUS_GROUPS.includes(getDataClassGuide(dataClass).group),
    );
    expect(getStepTexts({dataClasses})).toHaveLength(6);
  });

  it('keeps the first step of every serious data class', () => {
    const breach = createBreach({dataClasses: [...DATA_CLASSES]});
    const expectedSteps = DATA_CLASSES.map(getDataClassGuide)
      .filter(guide => SERIOUS_GROUPS.includes(guide.group))
      .map(guide => createBreachStep(guide.stepIds[0]!, breach));
    expect(createBreachFix(breach).steps).toEqual(
      expect.arrayContaining(expectedSteps),
    );
  });

  it('has a step when the breach lists no data class', () => {
    expect(getStepTexts({dataClasses: []})).toHaveLength(1);
  });

  it.each([
    [['Passwords', 'Social security numbers'], 'identity'],
    [['Bank account numbers'], 'identity'],
    [['Passwords', 'Partial credit card data'], 'password'],
    [['Email addresses', 'Income levels'], 'routine'],
  ])('gives %j the priority %s', (dataClasses, expectedPriority) => {
    expect(createBreachFix(createBreach({dataClasses})).priority).toBe(
      expectedPriority,
    );
  });

  it.each([{isMalware: true}, {isStealerLog: true}])(
    'cleans the device first for %j',
    flags => {
      expect(getStepTexts({domain: '', ...flags})[0]).toContain('virus scan');
    },
  );

  it.each([
    {domain: ''},
    {isSpamList: true},
    {isMalware: true},
    {isStealerLog: true},
    {isFabricated: true},
  ])('neither names nor links to the site in the steps for %j', overrides => {
    const {steps} = createBreachFix(createBreach(overrides));
    expect(JSON.stringify(steps)).not.toMatch(/example.shop/i);
  });

  it("does not ask for a virus scan for a spam botnet's recipient list", () => {
    expect(
      getStepTexts({isMalware: true, isSpamList: true}).join(),
    ).not.toContain('virus scan');
  });

  it('treats a fabricated breach as routine', () => {
    expect(createBreachFix(createBreach({isFabricated: true}))).toMatchObject({
      severity: 'low',
      priority: 'routine',
    });
  });
});

describe('getLeakedItems', () => {
  it('sorts by severity', () => {
    const breach = createBreach({
      dataClasses: ['Email addresses', 'Partial credit card data', 'Passwords'],
    });
    expect(getLeakedItems(breach).map(item => item.label)).toEqual([
      'Passwords',
      'Partial card numbers',
      'Email addresses',
    ]);
  });

  it('lists a repeated data class once', () => {
    expect(
      getLeakedItems(createBreach({dataClasses: ['Names', 'names']})),
    ).toHaveLength(1);
  });

  it('does not refer to a site for a credential list', () => {
    expect(getLeakedItems(createBreach({domain: ''}))[0]?.action).toBe(
      'Change old and reused passwords, email first.',
    );
  });
});

describe('getBreachExplanation', () => {
  it('returns undefined for a verified breach of a site', () => {
    expect(getBreachExplanation(createBreach())).toBeUndefined();
  });

  it.each<[Partial<Breach>, string]>([
    [{isVerified: false}, "hasn't been confirmed"],
    [{domain: '', isVerified: false}, "hasn't been confirmed"],
    [{domain: ''}, 'list of passwords'],
    [{domain: '', dataClasses: ['Names']}, 'no website on record'],
    [{isSpamList: true}, 'junk messages'],
    [{isMalware: true}, 'Harmful software collected'],
    [{isStealerLog: true}, 'infected computers'],
    [{isFabricated: true, isVerified: false}, 'made up'],
  ])('explains %j', (overrides, expectedText) => {
    expect(getBreachExplanation(createBreach(overrides))).toContain(
      expectedText,
    );
  });
});
