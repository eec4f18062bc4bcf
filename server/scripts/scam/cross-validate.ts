import {analyzeMessageWithModel} from '../../src/scam/engine/analyze-message.js';
import {type Example, groupBy} from './datasets.js';
import type {Outcome} from './report.js';
import {createTrainingRows, trainModel} from './train-model.js';

/** Judges each source with a classifier trained on all the others. The rules are the same in every fold. */
export function crossValidateBySource(examples: Example[]): Outcome[] {
  const rows = createTrainingRows(examples);
  return [...groupBy(rows, ({source}) => source)].flatMap(
    ([heldOutSource, heldOutRows]) => {
      const model = trainModel(
        rows.filter(({source}) => source !== heldOutSource),
      );
      return heldOutRows.map(row => {
        const {verdict, isConclusive} = analyzeMessageWithModel(
          row.text,
          model,
        );
        return {...row, verdict, isConclusive};
      });
    },
  );
}
