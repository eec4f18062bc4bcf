import type {ComponentProps, ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import type {ProfileFormValues} from '../../domain/brokers/profileForm';
import {suggestUsStates} from '../../domain/brokers/stateLookup';
import {AppText} from '../../shared/components/AppText';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {TextField} from '../../shared/components/TextField';

type FieldProps = ComponentProps<typeof TextField> & {
  name: keyof ProfileFormValues;
  /** The field that the return key focuses. */
  nextName?: keyof ProfileFormValues;
};

function ProfileField({name, nextName, ...props}: FieldProps): ReactElement {
  const {setFocus} = useFormContext<ProfileFormValues>();
  const {field, fieldState} = useController<ProfileFormValues>({name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      {...props}
    />
  );
}

function StateSuggestions(): ReactElement {
  const {setValue} = useFormContext<ProfileFormValues>();
  const text = useWatch<ProfileFormValues, 'region'>({name: 'region'});
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {suggestUsStates(text).map(({name}) => (
        <SpringPressable
          key={name}
          className="py-1.5"
          onPress={() =>
            setValue('region', name, {shouldDirty: true, shouldValidate: true})
          }>
          <View className="min-h-9 justify-center rounded-full bg-accent-soft px-3.5">
            <AppText variant="secondaryStrong" color="accent">
              {name}
            </AppText>
          </View>
        </SpringPressable>
      ))}
    </View>
  );
}

/** Must be inside a `FormProvider` of `ProfileFormValues`. */
export function ProfileFields({
  onSubmit,
}: {
  onSubmit: () => void;
}): ReactElement {
  return (
    <View className="gap-4 py-1">
      <ProfileField
        name="fullName"
        nextName="city"
        label="Full name"
        autoComplete="name"
      />
      <ProfileField
        name="city"
        nextName="region"
        label="City or town"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
      />
      <View>
        <ProfileField
          name="region"
          nextName="phone"
          label="State"
          autoComplete="postal-address-region"
          textContentType="addressState"
        />
        <StateSuggestions />
      </View>
      <ProfileField
        name="phone"
        label="Phone (optional)"
        hint="Only added to removal emails."
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={() => onSubmit()}
      />
    </View>
  );
}
