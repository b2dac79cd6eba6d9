import { generateFacts } from './facts/generateFacts';

generateFacts();
