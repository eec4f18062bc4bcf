export interface Parameter {
  value: number;
  gradient: number;
  /** The optimizer's running quantity, such as a velocity. */
  optimizerState: number;
}

interface Sample {
  isPositive: boolean;
  weight: number;
  features: string[];
  /** The value that each of `features` takes. */
  featureValue: number;
}

interface Optimizer {
  iterationCount: number;
  updateBias: (bias: Parameter) => void;
  updateWeight: (weight: Parameter) => void;
}

function createParameter(): Parameter {
  return {value: 0, gradient: 0, optimizerState: 0};
}

function roundValue({value}: Parameter): number {
  return Math.round(value * 100) / 100;
}

/** Uses full-batch gradients. Nothing is random, so equal `samples` give equal weights. */
export function fitLogisticRegression(
  samples: Sample[],
  vocabulary: string[],
  optimizer: Optimizer,
): {bias: number; weights: Map<string, number>} {
  const bias = createParameter();
  const parametersByFeature = new Map(
    vocabulary.map(feature => [feature, createParameter()]),
  );
  const rows = samples.map(sample => ({
    ...sample,
    parameters: sample.features.flatMap(
      feature => parametersByFeature.get(feature) ?? [],
    ),
  }));

  for (let iteration = 0; iteration < optimizer.iterationCount; iteration++) {
    for (const {isPositive, weight, featureValue, parameters} of rows) {
      const logOdds =
        bias.value +
        featureValue * parameters.reduce((sum, {value}) => sum + value, 0);
      const error =
        weight * (1 / (1 + Math.exp(-logOdds)) - Number(isPositive));
      bias.gradient += error;
      for (const parameter of parameters) {
        parameter.gradient += error * featureValue;
      }
    }
    optimizer.updateBias(bias);
    bias.gradient = 0;
    for (const parameter of parametersByFeature.values()) {
      optimizer.updateWeight(parameter);
      parameter.gradient = 0;
    }
  }
  return {
    bias: roundValue(bias),
    weights: new Map(
      [...parametersByFeature].map(([feature, parameter]) => [
        feature,
        roundValue(parameter),
      ]),
    ),
  };
}
