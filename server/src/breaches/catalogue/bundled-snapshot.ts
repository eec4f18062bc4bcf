import {z} from 'zod';
import {type Breach, breachSchema} from '../breach.schemas.js';
import snapshot from './bundled-snapshot.json' with {type: 'json'};

/** Facts from Have I Been Pwned (https://haveibeenpwned.com), under CC BY 4.0. */
export const BUNDLED_BREACHES: Breach[] = z
  .array(breachSchema)
  .parse(snapshot.breaches);
