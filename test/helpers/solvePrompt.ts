import { countries } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';

/** Finds the country and the answer for a prompt's label. Map prompts need `describePosition`. */
export function solvePrompt(label, describePosition?) {
  const getName = (country) => country.name;
  const getCapital = (country) => country.capital;
  const getPosition = (country) => describePosition(country.id);
  const [instruction, getSubject, getAnswer] = [
    ['What is the capital of', getNameInSentence, getCapital],
    ["Which country's capital is", getCapital, getName],
    ['Whose flag is this?', (country) => country.flagDescription, getName],
    ['Which country is highlighted?', getPosition, getName],
    ['Tap on the map', getName, getName],
    ['Where is', getNameInSentence, getPosition],
  ].find(([text]) => label.startsWith(text));
  const country = countries.find(
    (candidate) => label === `${instruction} ${getSubject(candidate)}`,
  );
  return { country, answerText: getAnswer(country) };
}
