import {yupResolver} from '@hookform/resolvers/yup';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import type {WatchedSite} from '../../domain/records';
import {
  siteAddressSchema,
  type SiteInput,
} from '../../domain/sites/siteInputSchema';
import {findWatchedSite, setSiteDomain} from '../../domain/sites/watchedSites';
import {Button} from '../../shared/components/Button';
import {Sheet} from '../../shared/components/Sheet';
import {TextField} from '../../shared/components/TextField';
import {useRuntime} from '../../shared/hooks/useRuntime';

/** Asks for the web address of a site that has only a name. */
export function AddAddressButton({site}: {site: WatchedSite}): ReactElement {
  const {store} = useRuntime();
  const [isVisible, setIsVisible] = useState(false);
  const {control, handleSubmit, setError} = useForm<SiteInput>({
    resolver: yupResolver(siteAddressSchema),
    defaultValues: {text: ''},
  });
  const {field, fieldState} = useController({control, name: 'text'});

  const submitAddress = handleSubmit(({text}) => {
    const duplicate = findWatchedSite(store.getData(), text);
    if (duplicate) {
      setError('text', {
        message: `${duplicate.label} is already on your list.`,
      });
      return;
    }
    setIsVisible(false);
    store.update((draft, now) => setSiteDomain(draft, site.id, text, now));
  });

  return (
    <>
      <Button label="Add its web address" onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        title={`Watch ${site.label}`}
        onClose={() => setIsVisible(false)}>
        <TextField
          label="Web address"
          placeholder="example.com"
          hint="Look on a bill, a card or a bookmark."
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          returnKeyType="done"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => void submitAddress()}
        />
        <Button label="Start watching" onPress={() => void submitAddress()} />
      </Sheet>
    </>
  );
}
