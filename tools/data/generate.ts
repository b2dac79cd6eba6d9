import { generateFacts } from './facts/generateFacts';
import { generateFlags } from './flags/generateFlags';
import { generateGeometry } from './geometry/generateGeometry';

// The geometry and flag steps read the countries.json that generateFacts writes.
generateFacts();
generateGeometry();
await generateFlags();
