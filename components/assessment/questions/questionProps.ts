import type { Answers, Person } from '@/lib/assessment/types';

export interface QuestionProps {
  person: Person;
  answers: Answers;
  onChange: (answers: Answers) => void;
}
