import MailSearch from 'lucide-react-native/icons/mail-search';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

export function FirstCheckCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card className="gap-3 p-4 pb-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={MailSearch} />
        <AppText variant="section" role="heading" className="flex-1">
          Start with an email check
        </AppText>
      </View>
      <AppText color="muted">
        See if your address was in a data breach, and what to do about it.
      </AppText>
      <View className="gap-1">
        <Button
          label="Check my email"
          onPress={() => navigation.navigate('EmailCheck')}
        />
        <Button
          variant="text"
          label="Check a suspicious message"
          onPress={() => navigation.navigate('ScamCheck')}
        />
      </View>
    </Card>
  );
}
