import {clsx} from 'clsx';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Entrance} from '../../shared/components/Entrance';
import {Illustration} from '../../shared/components/Illustration';
import {Screen} from '../../shared/components/Screen';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {enableNotifications} from '../../store/actions/notificationActions';
import {INTRODUCTION_CARDS, PERMISSION_CARD} from './onboardingCards';

/** Below this height, a full-size illustration would push the text under the footer. */
const SHORT_SCREEN_HEIGHT = 720;

function PageDots({cardIndex}: {cardIndex: number}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Card ${cardIndex + 1} of ${INTRODUCTION_CARDS.length}`}
      className="flex-row justify-center gap-1.5">
      {INTRODUCTION_CARDS.map((card, index) => (
        <View
          key={card.title}
          className={clsx(
            'h-2 rounded-full',
            index === cardIndex ? 'w-6 bg-accent' : 'w-2 bg-outline',
          )}
        />
      ))}
    </View>
  );
}

export function OnboardingScreen(): ReactElement {
  const runtime = useRuntime();
  const illustrationSize =
    useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 140 : 240;
  const [cardIndex, setCardIndex] = useState(0);
  const card = INTRODUCTION_CARDS[cardIndex] ?? PERMISSION_CARD;
  const isPermissionCard = card === PERMISSION_CARD;
  useAnnouncement(card.title);

  function finishOnboarding(): void {
    runtime.store.update(({preferences}) => {
      preferences.hasSeenOnboarding = true;
    });
  }

  const allowNotifications = useAsyncAction(async () => {
    await enableNotifications(runtime);
    finishOnboarding();
  });

  const footer = isPermissionCard ? (
    <>
      <Button
        label="Turn on alerts"
        isLoading={allowNotifications.isPending}
        onPress={allowNotifications.run}
      />
      <Button variant="text" label="Not now" onPress={finishOnboarding} />
    </>
  ) : (
    <Button label="Next" onPress={() => setCardIndex(cardIndex + 1)} />
  );

  return (
    <Screen footer={footer}>
      <View className="-mx-2 min-h-12 flex-row justify-between">
        <View>
          {cardIndex > 0 && (
            <Button
              variant="text"
              label="Back"
              onPress={() => setCardIndex(cardIndex - 1)}
            />
          )}
        </View>
        {!isPermissionCard && (
          <Button
            variant="text"
            label="Skip"
            onPress={() => setCardIndex(INTRODUCTION_CARDS.length)}
          />
        )}
      </View>
      <View className="grow justify-center">
        <Entrance key={card.title}>
          <View className="gap-3 px-2">
            <Illustration
              icon={card.icon}
              accentIcons={card.accentIcons}
              size={illustrationSize}
            />
            <AppText
              variant="title"
              role="heading"
              className="pt-5 text-center">
              {card.title}
            </AppText>
            <AppText color="muted" className="text-center">
              {card.text}
            </AppText>
          </View>
        </Entrance>
      </View>
      {!isPermissionCard && <PageDots cardIndex={cardIndex} />}
    </Screen>
  );
}
