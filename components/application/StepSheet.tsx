import type { StepSheetProps } from '@/hooks/application/useStepForm';
import type { Step } from '@/lib/application/forms';

import { ApplicationSheet } from './ApplicationSheet';
import { AnswerSheet, ObjectionSheet, VisitSheet } from './DateSheets';
import { NoticeSheet } from './NoticeSheet';

const SHEETS = {
  application: ApplicationSheet,
  visit: VisitSheet,
  notice: NoticeSheet,
  objection: ObjectionSheet,
  answer: AnswerSheet,
};

/** The form of one step of an application. */
export function StepSheet({ step, ...props }: StepSheetProps & { step: Step }) {
  const StepForm = SHEETS[step];
  return <StepForm {...props} />;
}
