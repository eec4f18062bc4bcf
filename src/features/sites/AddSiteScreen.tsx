import {yupResolver} from '@hookform/resolvers/yup';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useRef, useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {Keyboard, type ScrollView} from 'react-native';
import type {SignInMethod} from '../../domain/records';
import {
  siteInputSchema,
  type SiteInput,
} from '../../domain/sites/siteInputSchema';
import {resolveSiteInput} from '../../domain/sites/siteSearch';
import {getSiteKey, type SiteIdentity} from '../../domain/sites/watchedSites';
import {Button} from '../../shared/components/Button';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {SignInMethodSheet} from '../../shared/components/SignInMethodSheet';
import {TextField} from '../../shared/components/TextField';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {addSite} from '../../store/actions/siteActions';
import {selectSiteDirectory, selectSitesByKey} from '../../store/siteSelectors';
import {SiteSuggestions} from './SiteSuggestions';
import {useInitialCatalogueCheck} from './useCatalogueCheck';

function formatConfirmation({domain, label}: SiteIdentity): string {
  return domain === ''
    ? `${label} is on your list, but not watched.`
    : `We're now watching ${label}.`;
}

export function AddSiteScreen(): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedSite, setSelectedSite] = useState<SiteIdentity>();
  const [confirmation, setConfirmation] = useState<string>();
  const form = useForm<SiteInput>({
    resolver: yupResolver(siteInputSchema),
    defaultValues: {text: ''},
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'text',
  });
  useInitialCatalogueCheck();
  useAnnouncement(confirmation);

  function selectSite(site: SiteIdentity): void {
    const duplicate = selectSitesByKey(runtime.store.getData()).get(
      getSiteKey(site),
    );
    if (duplicate) {
      form.setError('text', {
        message: `${duplicate.label} is already on your list.`,
      });
      return;
    }
    Keyboard.dismiss();
    setSelectedSite(site);
  }

  const submitText = form.handleSubmit(({text}) =>
    selectSite(
      resolveSiteInput(selectSiteDirectory(runtime.store.getData()), text),
    ),
  );

  async function selectSuggestion(site: SiteIdentity): Promise<void> {
    // A suggestion without a domain is the typed text itself.
    if (site.domain !== '' || (await form.trigger())) {
      selectSite(site);
    }
  }

  function saveSite(site: SiteIdentity, method: SignInMethod): void {
    addSite(runtime, site, method);
    setSelectedSite(undefined);
    setConfirmation(formatConfirmation(site));
    form.reset();
    scrollRef.current?.scrollTo({y: 0});
  }

  const hasText = field.value !== '';
  return (
    <Screen
      title="Add a site"
      scrollRef={scrollRef}
      footer={
        confirmation !== undefined &&
        !hasText && <Button label="Done" onPress={() => navigation.goBack()} />
      }>
      <TextField
        label="Site name or web address"
        placeholder="Amazon or amazon.com"
        hint="What you type stays on this phone."
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitText()}
      />
      {confirmation !== undefined && !hasText && (
        <Notice
          icon={CircleCheck}
          title={confirmation}
          text="Add another site, or tap Done."
        />
      )}
      <SiteSuggestions
        text={field.value}
        onSelect={site => void selectSuggestion(site)}
      />
      {selectedSite && (
        <SignInMethodSheet
          isVisible
          title={`How do you sign in to ${selectedSite.label}?`}
          onSelect={method => saveSite(selectedSite, method)}
          onClose={() => setSelectedSite(undefined)}
        />
      )}
    </Screen>
  );
}
