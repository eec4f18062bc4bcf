import {extractHarmFeatures} from '../../src/advisor/screening/harm-features.js';
import {extractSubjectFeatures} from '../../src/advisor/screening/subject-features.js';
import {readScreeningExamples} from './screening-examples.js';
import {trainLinearModel, type TrainingRow} from './train-linear-model.js';

interface SerializedModel {
  bias: number;
  weights: Record<string, number>;
}

function trainSerializedModel(rows: readonly TrainingRow[]): SerializedModel {
  const {bias, weights} = trainLinearModel(rows);
  return {
    bias,
    weights: Object.fromEntries(
      [...weights].filter(([, weight]) => weight !== 0),
    ),
  };
}

/** Returns the contents of `weights.generated.json`. */
export function trainScreeningModels(): Record<
  'harmful' | 'offTopic',
  SerializedModel
> {
  const examples = readScreeningExamples();
  return {
    harmful: trainSerializedModel(
      examples.map(({label, normalizedText}) => ({
        isPositive: label === 'harmful',
        features: extractHarmFeatures(normalizedText),
      })),
    ),
    // Harmful requests are screened out first, so this model is not trained on them.
    offTopic: trainSerializedModel(
      examples
        .filter(({label}) => label !== 'harmful')
        .map(({label, normalizedText}) => ({
          isPositive: label === 'off-topic',
          features: extractSubjectFeatures(normalizedText),
        })),
    ),
  };
}
