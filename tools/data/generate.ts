import { generateFacts } from './facts/generateFacts';
import { generateFlags } from './flags/generateFlags';

// The other steps read the countries.json that generateFacts writes.
generateFacts();
await generateFlags();
