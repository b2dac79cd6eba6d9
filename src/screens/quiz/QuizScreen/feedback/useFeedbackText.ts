import { useTranslation } from 'react-i18next';

import { getCountry } from '@/src/data/countries';
import { getAreaInSentence, getNameInSentence } from '@/src/features/atlas/names';
import type { Feedback } from '@/src/features/quiz/quizRun';
import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import { useMapText } from '@/src/hooks/useMapText';

interface FeedbackText {
  title: string;
  detail: string;
  /** The right answer as a sentence that needs no prompt beside it. */
  fact: string;
  /** The whole feedback, for screen readers. */
  label: string;
}

export function useFeedbackText(feedback: Feedback): FeedbackText {
  const { t } = useTranslation();
  const { describeMiss } = useMapText();
  const { question, chosenId, correct, correctSpelling, willRetry } = feedback;
  const { countryId, skill, format } = question;
  const facts = getFacts(countryId);
  const fact = t(`quiz.feedback.fact.${skill}`, facts);
  const note = CAPITAL_SKILLS.includes(skill) ? getCountry(countryId).capitalNote : null;
  const isSkippedMap = format === 'mapTap' && !chosenId;

  function getTitle(): string {
    if (correctSpelling) return t('quiz.feedback.misspelled', { answer: correctSpelling });
    if (correct) return t('quiz.feedback.correct');
    if (format === 'mapTap' && chosenId) return t('quiz.feedback.wrongTap', getFacts(chosenId));
    if (isSkippedMap) return t('quiz.feedback.skippedMap.title', facts);
    return t('quiz.feedback.wrong', {
      answer: skill === 'countryToCapital' ? facts.capital : facts.name,
    });
  }

  function listSentences(): (string | null)[] {
    if (isSkippedMap) return [t('quiz.feedback.skippedMap.detail', facts)];
    if (correct || !chosenId) return [fact, note];
    // The note follows the title; after the chosen country's fact it would read as being about that one.
    return [
      note,
      format === 'mapTap' ? null : t(`quiz.feedback.chosen.${skill}`, getFacts(chosenId)),
      skill === 'map' ? describeMiss(chosenId, countryId) : null,
    ];
  }

  const title = getTitle();
  const detail = [...listSentences(), willRetry && t('quiz.feedback.willRetry')]
    .filter(Boolean)
    .join(' ');
  const label = t(
    correct ? 'quiz.feedback.correctAnnouncement' : 'quiz.feedback.wrongAnnouncement',
    {
      title: endSentence(title),
      detail,
    },
  );
  return { title, detail, fact, label };
}

function getFacts(countryId: string): { name: string; capital: string; area: string } {
  const country = getCountry(countryId);
  return {
    name: getNameInSentence(country),
    capital: country.capital,
    area: getAreaInSentence(country),
  };
}

/** Adds a period unless `text` ends like "Nice!" or "Washington, D.C.". */
function endSentence(text: string): string {
  return /[.!]$/.test(text) ? text : `${text}.`;
}
