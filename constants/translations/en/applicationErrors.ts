import type { errors as de } from '../de/applicationErrors';

export const errors: typeof de = {
  date_before_application: 'This day is before the application. Please check both dates.',
  date_before_receipt: 'This day is before the receipt of the application. Please check both dates.',
  date_before_notice: 'This day is before the notice. Please check both dates.',
  date_before_level_start: 'This day is before the start of the care level. Please check both dates.',
  date_before_objection: 'This day is before the objection. Please check both dates.',
  date_after_receipt: 'This day is after the receipt of the application. Please check both dates.',
  date_after_visit: 'This day is after the assessment visit. Please check both dates.',
  date_after_notice: 'This day is after the notice. Please check both dates.',
  date_after_notice_receipt: 'This day is after the arrival of the notice. Please check both dates.',
  date_after_level_end: 'This day is after the end of the care level. Please check both dates.',
  date_after_objection: 'This day is after the objection. Please check both dates.',
  date_after_objection_reasons: 'This day is after the reasons. Please check both dates.',
  date_after_answer: 'This day is after the fund’s answer. Please check both dates.',
  date_before_deadline_rules: 'We do not calculate deadlines that far back. Is the year right?',
  date_too_far_ahead: 'This day is too far in the future. Is the year right?',
  invalid_total_points: 'Please enter a number from 0 to 100, such as 41.25.',
  application_limit_reached: 'A profile cannot hold more applications. Please delete an old one.',
};
