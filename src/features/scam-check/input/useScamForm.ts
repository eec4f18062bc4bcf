import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {
  scamFormSchema,
  type ScamFormValues,
} from '../../../domain/scam/scamInput';
import type {ScamInputType} from '../../../domain/scam/scamRecords';
import type {RequestFailure} from '../../../services/requestFailure';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {checkScam} from '../../../store/actions/scamActions';

const resolver = yupResolver(scamFormSchema);
const DEFAULT_VALUES: ScamFormValues = {
  inputType: 'text',
  text: '',
  image: '',
  email: '',
};

type ScamForm = {
  control: Control<ScamFormValues>;
  inputType: ScamInputType;
  hasDraft: boolean;
  /** Stays true while the user edits the photo's text down to nothing. */
  isReviewingPhoto: boolean;
  isPending: boolean;
  failure: RequestFailure | undefined;
  selectInputType: (inputType: ScamInputType) => void;
  setPhotoText: (text: string) => void;
  endPhotoReview: () => void;
  submit: () => void;
};

/** The draft is cleared only by a conclusive result. */
export function useScamForm(): ScamForm {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {control, handleSubmit, setError, setValue} = useForm({
    resolver,
    defaultValues: DEFAULT_VALUES,
  });
  const [isReviewingPhoto, setIsReviewingPhoto] = useState(false);
  const [inputType, text, image, email] = useWatch({
    control,
    name: ['inputType', 'text', 'image', 'email'],
  });

  const check = useAsyncAction(async (values: ScamFormValues) => {
    const outcome = await checkScam(
      runtime,
      values.inputType,
      values[values.inputType],
    );
    if (outcome.status === 'invalid') {
      setError(values.inputType, {message: outcome.message});
    }
    if (outcome.status === 'checked' && outcome.isConclusive) {
      setValue(values.inputType, '');
      if (values.inputType === 'image') {
        setIsReviewingPhoto(false);
      }
    }
    if (!navigation.isFocused()) {
      return;
    }
    if (outcome.status === 'checked') {
      const {checkId, maskedText} = outcome;
      navigation.navigate('ScamResult', {checkId, maskedText});
    } else if (outcome.status === 'quotaExhausted') {
      navigation.navigate('Paywall', {reason: 'scamQuota'});
    }
  });

  return {
    control,
    inputType,
    hasDraft: [text, image, email].some(draft => /\S/.test(draft)),
    isReviewingPhoto,
    isPending: check.isPending,
    failure: check.failure,
    selectInputType(selectedType) {
      check.clearFailure();
      setValue('inputType', selectedType);
    },
    setPhotoText(photoText) {
      setValue('image', photoText, {shouldValidate: true});
      setIsReviewingPhoto(true);
    },
    endPhotoReview: () => setIsReviewingPhoto(false),
    submit() {
      Keyboard.dismiss();
      void handleSubmit(values => check.run(values))();
    },
  };
}
