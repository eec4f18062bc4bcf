import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {
  useForm,
  useFormState,
  useWatch,
  type UseFormReturn,
} from 'react-hook-form';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {object} from 'yup';
import {
  maskAdvisorRequest,
  questionSchema,
} from '../../domain/advisor/advisorRequest';
import {getAdvisorQuota} from '../../domain/plans/advisorQuota';
import type {RequestFailure} from '../../services/requestFailure';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import type {AdvisorContext} from '../../shared/routes';
import {askAdvisor} from '../../store/actions/advisorActions';

const resolver = yupResolver(object({question: questionSchema}));

export type AdvisorForm = Pick<UseFormReturn<{question: string}>, 'control'> & {
  setQuestion: (question: string) => void;
  submitQuestion: () => void;
  /** The masked question, while its answer is awaited. */
  pendingQuestion: string | undefined;
  failure: RequestFailure | undefined;
};

/** The field keeps its text until an answer has arrived. */
export function useAdvisorForm({
  tab,
  pasted,
  question: initialQuestion = '',
}: AdvisorContext): AdvisorForm {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const [sentQuestion, setSentQuestion] = useState<string>();
  const {control, handleSubmit, reset} = useForm({
    resolver,
    defaultValues: {question: initialQuestion},
  });

  const ask = useAsyncAction(async (question: string) => {
    Keyboard.dismiss();
    setSentQuestion(maskAdvisorRequest({question, tab}).question);
    const outcome = await askAdvisor(runtime, {question, tab, pasted});
    if (outcome === 'answered') {
      AccessibilityInfo.announceForAccessibility('The advisor has replied');
    }
    if (outcome !== 'quotaExhausted') {
      reset({question: ''});
      return;
    }
    const {data, now} = runtime.store.getState();
    if (getAdvisorQuota(data, now).hasUpgrade && navigation.isFocused()) {
      navigation.navigate('Paywall', {reason: 'advisorQuota'});
    }
  });
  const submitForm = handleSubmit(({question}) => ask.run(question));

  return {
    control,
    setQuestion: question => reset({question}),
    submitQuestion: () => void submitForm(),
    pendingQuestion: ask.isPending ? sentQuestion : undefined,
    failure: ask.failure,
  };
}

/** False for a prefilled or suggested question, which is the form's default value. */
export function useHasTypedText({control}: AdvisorForm): boolean {
  const {isDirty} = useFormState({control});
  const question = useWatch({control, name: 'question'});
  return isDirty && question.trim() !== '';
}
