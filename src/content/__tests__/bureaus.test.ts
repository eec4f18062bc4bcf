import {BUREAUS} from '../../../core/records';
import {BUREAU_GUIDES} from '../bureaus';

describe.each(BUREAUS)('the %s guide', bureau => {
  const guide = BUREAU_GUIDES[bureau];

  it("links to the bureau's own domain", () => {
    expect(guide.url).toContain(`https://www.${bureau}.com/`);
  });

  it.each(['freezeSteps', 'liftSteps'] as const)(
    'has the link and phone number in %s',
    property => {
      expect(guide[property]).toContainEqual(
        expect.objectContaining({
          link: {label: `Open ${guide.name}`, url: guide.url},
          phone: guide.phone,
        }),
      );
    },
  );
});
