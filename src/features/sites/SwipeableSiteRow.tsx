import Trash from 'lucide-react-native/icons/trash';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {SiteSummary} from '../../domain/sites/siteSummaries';
import {AppText} from '../../shared/components/AppText';
import {Icon} from '../../shared/components/Icon';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {SiteRow} from './SiteRow';

type Props = {summary: SiteSummary; onDelete: () => void};

/** Give it the site's id as `key`, so that a recycled list cell does not stay open. */
export function SwipeableSiteRow({summary, onDelete}: Props): ReactElement {
  const navigation = useAppNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const {id, label} = summary.site;

  function openSite(): void {
    // A press on an open row only closes it, which `Swipeable` does.
    if (!isOpen) {
      navigation.navigate('SiteDetail', {siteId: id});
    }
  }

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View aria-hidden={!isOpen} className="p-0.5 pl-2.5">
        <SpringPressable
          aria-label={`Delete ${label}`}
          onPress={requestDeletion}
          contentStyle={styles.fill}
          className="grow">
          <View className="min-w-20 grow items-center justify-center gap-1 rounded-card bg-danger px-3">
            <Icon icon={Trash} color="on-accent" />
            <AppText variant="label" color="on-accent">
              Delete
            </AppText>
          </View>
        </SpringPressable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}>
      <SiteRow
        summary={summary}
        onPress={openSite}
        onDelete={requestDeletion}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}});
