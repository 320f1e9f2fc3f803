import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getReportDraftKey, useAssessorReport, type ReportDraft } from '@/hooks/assessment/useAssessorReport';
import { useCurrentEstimate } from '@/hooks/assessment/useCurrentEstimate';
import { useToday } from '@/hooks/useToday';
import { type CareApplication, getRuleSetDate } from '@/lib/application/stage';
import { countUnanswered, EMPTY_ANSWERS } from '@/lib/assessment/answers';
import { listDifferingModules, prefillReportAnswers, type Report } from '@/lib/assessment/comparison';
import { getRuleSet } from '@/lib/assessment/instrument';
import { findNoticeMismatch } from '@/lib/assessment/noticeMismatch';
import type { AssessmentModule, Instrument } from '@/lib/assessment/types';
import type { Profile } from '@/lib/profiles/profile';

import { CompleteAnswersButton } from '../CompleteAnswersButton';
import { PendingScreen } from '../PendingScreen';
import { UploadNotice } from '../UploadNotice';
import { ComparisonResult } from './ComparisonResult';
import { MissingApplicationDate } from './MissingApplicationDate';
import { ModuleSumsForm } from './ModuleSumsForm';
import { ReportModuleForm } from './ReportModuleForm';
import { SumsMismatchNotice } from './SumsMismatchNotice';

interface Props {
  instrument: Instrument;
  profile: Profile;
  application: CareApplication;
}

/** Leads from the family's missing answers over the report's sums and differing modules to the result. */
export function ReportComparison({ instrument, profile, application }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const editor = useCurrentEstimate(instrument, profile);
  const reportQuery = useAssessorReport(profile, application.id);
  const { data: estimate } = editor;
  const { data: report, changeReport } = reportQuery;
  const { modules } = instrument;
  const ruleSet = getRuleSet(instrument.ruleSets, getRuleSetDate(application) ?? today);
  const rules = { modules, ruleSet };
  const title = t('assessment.comparison.title');

  if (!getRuleSetDate(application))
    return <MissingApplicationDate profile={profile} application={application} />;
  if (estimate === undefined) return <PendingScreen title={title} query={editor} />;
  if (!estimate || countUnanswered(modules, estimate.answers) > 0) {
    return (
      <Screen title={title} footer={<CompleteAnswersButton modules={modules} editor={editor} />}>
        <EmptyState
          icon="file-compare"
          title={t('assessment.missingAnswers.title')}
          text={t('assessment.comparison.missingAnswers')}
        />
      </Screen>
    );
  }

  const ownAnswers = estimate.answers;

  /** Opens `module`, or the result when no module is left. */
  function openModule({ moduleSums, answers }: Report, module: AssessmentModule | undefined): Promise<void> {
    return changeReport({ moduleSums, answers, step: module?.number ?? 'result' });
  }

  if (report === undefined) return <PendingScreen title={title} query={reportQuery} />;
  if (!report || report.step === 'sums') {
    return (
      <ModuleSumsForm
        profileId={profile.id}
        rules={rules}
        draftKey={`${getReportDraftKey(profile.id, application.id)}/sums`}
        moduleSums={report?.moduleSums}
        onSubmit={(moduleSums) =>
          openModule(
            { moduleSums, answers: report?.answers ?? EMPTY_ANSWERS },
            listDifferingModules(rules, ownAnswers, moduleSums)[0],
          )
        }
      />
    );
  }

  const openStep = (step: ReportDraft['step']) => void changeReport({ ...report, step });
  const mismatch = findNoticeMismatch(report.moduleSums, application, {
    ruleSet,
    ruleSets: instrument.ruleSets,
  });
  const mismatchNotice = mismatch && (
    <SumsMismatchNotice mismatch={mismatch} onEdit={() => openStep('sums')} />
  );
  const differingModules = listDifferingModules(rules, ownAnswers, report.moduleSums);
  // A changed own answer can make a module differ whose criteria were never entered.
  const module =
    differingModules.find(({ number }) => number === report.step) ??
    differingModules.find((candidate) => countUnanswered([candidate], report.answers) > 0);

  if (module) {
    const index = differingModules.indexOf(module);
    const prefilledReport = { ...report, answers: prefillReportAnswers(report.answers, module, ownAnswers) };
    return (
      <ReportModuleForm
        ruleSet={ruleSet}
        module={module}
        report={prefilledReport}
        stepIndex={index + 1}
        stepCount={differingModules.length + 1}
        notice={index === 0 && mismatchNotice}
        onChange={(answers) => void changeReport({ ...report, answers, step: module.number })}
        onBack={() => openStep(differingModules[index - 1]?.number ?? 'sums')}
        onNext={() => void openModule(prefilledReport, differingModules[index + 1])}
      />
    );
  }

  return (
    <ComparisonResult
      application={application}
      profile={profile}
      rules={rules}
      estimate={estimate}
      report={report}
      mismatch={mismatch}
      notices={
        <>
          {mismatchNotice}
          <UploadNotice upload={editor.upload.error ? editor.upload : reportQuery.upload} />
        </>
      }
      onSaveNote={editor.saveNote}
      onOpenStep={openStep}
    />
  );
}
